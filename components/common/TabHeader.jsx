import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import TouchTarget from './TouchTarget';
import Wordmark from './Wordmark';
import { useSession } from '../../stores/useSession';
import { colors, radii, spacing } from '../../theme';
import { getInitials } from '../../utils/text';

export default function TabHeader() {
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <View style={styles.header}>
      <Wordmark />
      <TouchTarget
        label="Account"
        onPress={() => navigation.navigate('Account')}
        style={styles.avatar}>
        <AppText variant="button" color={colors.primary} allowFontScaling={false}>
          {getInitials(user.displayName)}
        </AppText>
      </TouchTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  avatar: { alignItems: 'center', borderRadius: radii.round, backgroundColor: colors.tint },
});
