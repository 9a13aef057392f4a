import { MIN_PASSWORD_LENGTH } from '@gatebook/domain/limits';
import { canAdministerAccount } from '@gatebook/domain/roles';
import { createUserFields } from '@gatebook/domain/userFields';
import { z } from 'zod';

import SiteMembershipField from './SiteMembershipField';
import { createUser, updateUser } from '../../api/users';
import { staffCollection } from '../../caching/staffQueries';
import { useStores } from '../../contexts/storesContext';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { ignoreError } from '../../utils/async';
import { pickChanges } from '../../utils/changes';
import { ROLE_LABELS } from '../../utils/labels';
import AppText from '../common/AppText';
import FormPasswordField from '../common/FormPasswordField';
import FormPickerField from '../common/FormPickerField';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import SectionTitle from '../common/SectionTitle';
import { EMAIL_INPUT, NAME_INPUT } from '../common/inputPresets';
import { useValidatedForm } from '../common/useValidatedForm';

const newAccountSchema = z.object({
  ...createUserFields(z).userShape,
  siteIds: z.array(z.string()),
});
const existingAccountSchema = newAccountSchema.omit({ password: true });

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
  const account = route.params?.account;
  const accountId = useRecordId(account?.id);
  const { feedback, session } = useStores();
  const { user, site } = useSession();
  const { saveRecord } = useServerWrite();
  const canEditAllFields = !account || canAdministerAccount(user, account);

  const form = useValidatedForm({
    schema: account ? existingAccountSchema : newAccountSchema,
    defaultValues: account ?? {
      displayName: '',
      email: '',
      password: '',
      role: 'guard',
      siteIds: [site.id],
    },
    confirmSubmit(values) {
      const message = account && describeAccessLoss(user, account, values);
      if (!message) return true;
      return feedback.requestConfirmation({
        title: 'Remove this access?',
        message,
        confirmLabel: 'Remove access',
        isDestructive: true,
      });
    },
    onSubmit: (values) =>
      saveRecord(staffCollection, (client) =>
        account
          ? updateUser(client, accountId, pickChanges(account, values))
          : createUser(client, { ...values, id: accountId })
      ),
    onSuccess({ displayName }) {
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
