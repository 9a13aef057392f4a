import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import { useSiteCaption } from './useSiteCaption';
import { PaneIndexContext } from '../../contexts/listDetailContexts';
import { sizes, spacing } from '../../theme';
import { joinParts } from '../../utils/text';

const BACK_BUTTON = { icon: 'chevron-back', label: 'Back' };
const CLOSE_BUTTON = { icon: 'close', label: 'Close details' };

/**
 * @param {string} props.title
 * @param {string} [props.subtitle] Follows the name of the site that the screen acts on.
 * @param {React.ReactNode} [props.actions] IconButtons on the right.
 */
export default function ScreenHeader({ title, subtitle, actions }) {
  const navigation = useNavigation();
  const backButton = useContext(PaneIndexContext) === 0 ? CLOSE_BUTTON : BACK_BUTTON;
  const caption = joinParts(useSiteCaption(), subtitle);
  return (
    <View style={styles.header}>
      <IconButton {...backButton} onPress={navigation.goBack} />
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
