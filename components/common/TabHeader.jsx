import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import TouchTarget from './TouchTarget';
import Wordmark from './Wordmark';
import { useSession } from '../../hooks/useSession';
import { colors, radii, spacing } from '../../theme';
import { getInitials } from '../../utils/text';

/** @param {React.ReactNode} [props.actions] Controls beside the avatar. */
export default function TabHeader({ actions }) {
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <View style={styles.header}>
      <Wordmark />
      <View style={styles.actions}>{actions}</View>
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
