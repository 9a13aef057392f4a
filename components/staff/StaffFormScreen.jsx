import { MIN_PASSWORD_LENGTH } from '@gatebook/domain/limits';
import { canAdministerAccount } from '@gatebook/domain/roles';
import { createUserFields } from '@gatebook/domain/userFields';
import { z } from 'zod';

import SiteMembershipField from './SiteMembershipField';
import { formatAccountSites } from './staffLabels';
import { createUser, getUser, updateUser } from '../../api/users';
import { staffCollection } from '../../caching/staffQueries';
import { useStores } from '../../contexts/storesContext';
import { usePolledRecord } from '../../hooks/usePolledRecord';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { ignoreError } from '../../utils/async';
import { ROLE_LABELS } from '../../utils/labels';
import AppText from '../common/AppText';
import FormPasswordField from '../common/FormPasswordField';
import FormPickerField from '../common/FormPickerField';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import SectionTitle from '../common/SectionTitle';
import { EMAIL_INPUT, NAME_INPUT } from '../common/inputPresets';
import { useEditForm } from '../common/useEditForm';

const newAccountSchema = z.object({
  ...createUserFields(z).userShape,
  siteIds: z.array(z.string()),
});
const existingAccountSchema = newAccountSchema.omit({ password: true });

function getAccountFormValues({ displayName = '', email = '', password = '', role, siteIds }) {
  return { displayName, email, password, role, siteIds };
}

/** Returns the confirmation message when `role` or `siteIds` removes access, or else null. */
function describeAccessLoss(admin, account, { role, siteIds }) {
  const removedSiteIds = account.siteIds.filter((siteId) => !siteIds.includes(siteId));
  if (role === 'admin' && siteIds.length === 0 && removedSiteIds.length > 0) {
    return 'An administrator who leaves their last site is deactivated.';
  }
  if (account.id === admin.id && (role !== 'admin' || removedSiteIds.length > 0)) {
    return 'Only another administrator can give it back to you.';
  }
  return null;
}

/** Edits `route.params.account`, or creates an account when it is undefined. */
export default function StaffFormScreen({ navigation, route }) {
  const account = usePolledRecord(staffCollection, route.params?.account, getUser);
  const accountId = useRecordId(account?.id);
  const { feedback, session } = useStores();
  const { user, site, sites } = useSession();
  const { saveRecord } = useServerWrite();
  const canEditAllFields = !account || canAdministerAccount(user, account);

  /** A corrected first password has no expected value, since the server cannot compare one. */
  function saveEdit({ expectedValues: { password, ...expectedValues }, ...changes }) {
    const edit = { ...changes, expectedValues };
    return saveRecord(staffCollection, (client) => updateUser(client, accountId, edit));
  }

  const form = useEditForm({
    schema: account ? existingAccountSchema : newAccountSchema,
    record: account ?? { role: 'guard', siteIds: [site.id] },
    fieldViews: {
      displayName: { label: 'Name' },
      email: { label: 'Work email' },
      role: { label: 'Role', format: (role) => ROLE_LABELS[role] },
      siteIds: { label: 'Sites', format: (siteIds) => formatAccountSites({ siteIds }, sites) },
    },
    getFormValues: getAccountFormValues,
    confirmSubmit(values, seenAccount) {
      const message = account && describeAccessLoss(user, seenAccount, values);
      if (!message) return true;
      return feedback.requestConfirmation({
        title: 'Remove this access?',
        message,
        confirmLabel: 'Remove access',
        isDestructive: true,
      });
    },
    onCreate: (fields) =>
      saveRecord(staffCollection, (client) => createUser(client, { ...fields, id: accountId })),
    onSave: saveEdit,
    onSuccess(_account, { displayName }) {
      feedback.showMessage(account ? 'Changes saved' : `${displayName} can now sign in`);
      navigation.popTo('Staff');
      if (accountId === user.id) session.refreshSession().catch(ignoreError);
    },
  });

  return (
    <FormScreen
      title={account ? 'Edit staff member' : 'New staff member'}
      form={form}
      submitLabel="Save staff member">
      <FormTextField
        name="displayName"
        label="Name"
        isRequired
        nextField={canEditAllFields ? 'email' : undefined}
        {...NAME_INPUT}
      />
      {canEditAllFields && (
        <FormTextField
          name="email"
          label="Work email"
          isRequired
          nextField={account ? undefined : 'password'}
          {...EMAIL_INPUT}
        />
      )}
      {!account && (
        <>
          <FormPasswordField name="password" label="First password" isRequired autoComplete="off" />
          <AppText variant="secondary">
            Use at least {MIN_PASSWORD_LENGTH} characters. They can change it after signing in.
          </AppText>
        </>
      )}
      {canEditAllFields && (
        <FormPickerField name="role" label="Role" isRequired options={ROLE_LABELS} />
      )}
      <SectionTitle title="Sites" />
      <SiteMembershipField />
    </FormScreen>
  );
}
