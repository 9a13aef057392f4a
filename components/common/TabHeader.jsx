import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import EmergencyButton from './EmergencyButton';
import TouchTarget from './TouchTarget';
import Wordmark from './Wordmark';
import { useIsTablet } from './useIsTablet';
import { useSiteCaption } from './useSiteCaption';
import { useSession } from '../../hooks/useSession';
import { colors, radii, sizes, spacing } from '../../theme';
import { getInitials } from '../../utils/text';

const MIN_REGULAR_WIDTH = 375;
const SMALL_WORDMARK_SIZE = 20;

/** @param {React.ReactNode} [props.actions] Controls beside the avatar. */
export default function TabHeader({ actions }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const siteCaption = useSiteCaption();
  const { width } = useWindowDimensions();
  // The tab with `actions` shares a tablet's width with a detail pane.
  const isBesidePane = useIsTablet() && Boolean(actions);
  const headerWidth = isBesidePane ? (width * parseFloat(sizes.listWidth)) / 100 : width;
  return (
    <>
      <View style={styles.header}>
        <Wordmark size={headerWidth < MIN_REGULAR_WIDTH ? SMALL_WORDMARK_SIZE : undefined} />
        <View style={styles.actions}>
          {actions}
          <EmergencyButton isNarrow={Boolean(actions)} />
        </View>
        {user && (
          <TouchTarget
            label="Account"
            onPress={() => navigation.navigate('Account')}
            style={styles.avatar}>
            <AppText variant="button" color={colors.primary} allowFontScaling={false}>
              {getInitials(user.displayName)}
            </AppText>
          </TouchTarget>
        )}
      </View>
      {Boolean(siteCaption) && (
        <AppText variant="caption" numberOfLines={1} style={styles.caption}>
          {siteCaption}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  caption: { marginTop: -spacing.small, paddingHorizontal: spacing.gutter },
  actions: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginRight: spacing.small,
  },
  avatar: { alignItems: 'center', borderRadius: radii.round, backgroundColor: colors.tint },
});
