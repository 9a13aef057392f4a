import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import { useViewedSite } from '../../hooks/useSession';
import { sizes, spacing } from '../../theme';
import { joinParts } from '../../utils/text';

/**
 * @param {string} props.title
 * @param {string} [props.subtitle] Follows the name of the site that the screen was opened for.
 * @param {React.ReactNode} [props.actions] IconButtons on the right.
 */
export default function ScreenHeader({ title, subtitle, actions }) {
  const navigation = useNavigation();
  const caption = joinParts(useViewedSite()?.name, subtitle);
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <View style={styles.title}>
        <AppText variant="screenTitle" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" numberOfLines={1}>
            {caption}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingRight: spacing.tiny,
  },
  title: { flex: 1 },
});
