import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import UserPinForm from './UserPinForm';
import { useStores } from '../../contexts/storesContext';
import { useLastSession, useLockedUsers } from '../../hooks/useSession';
import { colors } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import TabHeader from '../common/TabHeader';

export default function SwitchUserScreen({ navigation }) {
  const { session } = useStores();
  const users = useLockedUsers();
  const { site } = useLastSession();

  return (
    <SafeAreaView style={styles.screen}>
      <TabHeader />
      <UserPinForm users={users} onSubmit={session.unlockSession}>
        <AppText variant="greeting" role="heading">
          Who is on duty?
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {site?.name}
        </AppText>
      </UserPinForm>
      <ActionButton
        label="Sign in with a password"
        variant="link"
        isCompact
        onPress={() => navigation.navigate('SignIn')}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
