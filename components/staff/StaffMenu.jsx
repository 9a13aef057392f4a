import { canAdministerAccount } from '@gatebook/domain/roles';
import { useNavigation } from '@react-navigation/native';

import { useShiftClosePrompt } from './useShiftClosePrompt';
import { deleteUser, updateUser } from '../../api/users';
import { createStaffMemberQuery, staffCollection } from '../../caching/staffQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';

export default function StaffMenu({ account }) {
  const navigation = useNavigation();
  const { feedback } = useStores();
  const { user, site } = useSession();
  const { saveRecord, deleteRecord } = useServerWrite();
  const promptShiftClose = useShiftClosePrompt();
  const canChangeAccess = account.id !== user.id && canAdministerAccount(user, account);

  async function saveActiveState(isActive) {
    const edit = { isActive, expectedValues: { isActive: account.isActive } };
    await saveRecord(staffCollection, (client) => updateUser(client, account.id, edit));
    feedback.showMessage(isActive ? 'Account reactivated' : 'Account deactivated');
  }

  const [reactivateAccount] = useCommand(() => saveActiveState(true));

  const [deactivateAccount] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Deactivate this account?',
      message: `${account.displayName} is signed out at once and told to contact their supervisor. Their records keep their name.`,
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveActiveState(false);
    await promptShiftClose(account);
  });

  const [deleteAccount] = useCommand(async () => {
    const message = 'This cannot be undone. An account that has been used is deactivated instead.';
    if (!(await feedback.confirmDeletion('account', message))) return;
    const remainingAccount = await deleteRecord(staffCollection, account.id, async (client) => {
      await deleteUser(client, account.id);
      const { items } = await createStaffMemberQuery(site, account.id).fetchPage(client);
      return items[0];
    });
    feedback.showMessage(
      remainingAccount ? 'This account has been used, so it was deactivated' : 'Account deleted'
    );
    navigation.goBack();
    if (remainingAccount) await promptShiftClose(account);
  });

  return (
    <Panel>
      <MenuRow
        title="Edit details"
        hint="Name, contact, role and sites"
        icon="create-outline"
        onPress={() => navigation.navigate('StaffForm', { account })}
      />
      {canChangeAccess && (
        <MenuRow
          title="Reset password"
          icon="key-outline"
          tone="violet"
          onPress={() => navigation.navigate('ResetPassword', { account })}
        />
      )}
      {canChangeAccess && account.isActive && (
        <MenuRow
          title="Deactivate account"
          icon="pause-circle-outline"
          tone="amber"
          isCommand
          onPress={deactivateAccount}
        />
      )}
      {canChangeAccess && !account.isActive && (
        <MenuRow
          title="Reactivate account"
          icon="play-circle-outline"
          tone="green"
          isCommand
          onPress={reactivateAccount}
        />
      )}
      {canChangeAccess && (
        <MenuRow
          title="Delete account"
          icon="trash-outline"
          tone="red"
          isCommand
          onPress={deleteAccount}
        />
      )}
    </Panel>
  );
}
