import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import EmergencyButton from './EmergencyButton';
import TouchTarget from './TouchTarget';
import Wordmark from './Wordmark';
import { useIsTablet } from './useIsTablet';
import { useSession } from '../../hooks/useSession';
import { colors, radii, spacing } from '../../theme';
import { getInitials } from '../../utils/text';

const MIN_REGULAR_WIDTH = 375;
const SMALL_WORDMARK_SIZE = 20;

/** @param {React.ReactNode} [props.actions] Controls beside the avatar. */
export default function TabHeader({ actions }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const isTablet = useIsTablet();
  const { width } = useWindowDimensions();
  const isCompact = Boolean(actions) && !isTablet;
  return (
    <View style={styles.header}>
      <Wordmark size={width < MIN_REGULAR_WIDTH ? SMALL_WORDMARK_SIZE : undefined} />
      <View style={styles.actions}>
        {actions}
        <EmergencyButton isNarrow={isCompact} />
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
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  actions: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginRight: spacing.small,
  },
  avatar: { alignItems: 'center', borderRadius: radii.round, backgroundColor: colors.tint },
});
