import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import StatusBadge from './StatusBadge';
import { spacing } from '../../theme';

// A longer `title` gets a smaller font. It is never truncated, since it identifies a person.
const MAX_HEADING_LENGTH = 60;

/**
 * The heading of a detail screen.
 *
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {object} [props.badge] The props of a StatusBadge.
 */
export default function RecordHeading({ title, subtitle, badge }) {
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText variant={title.length > MAX_HEADING_LENGTH ? 'button' : 'heading'} role="heading">
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {badge && <StatusBadge {...badge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
  text: { maxWidth: '100%' },
});
