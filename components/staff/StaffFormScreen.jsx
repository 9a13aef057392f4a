import { MIN_PASSWORD_LENGTH } from '@gatebook/domain/limits';
import { canAdministerAccount, canEditAccount } from '@gatebook/domain/roles';
import { createUserFields } from '@gatebook/domain/userFields';
import { z } from 'zod';

import OrganisationAdminField from './OrganisationAdminField';
import SiteMembershipField from './SiteMembershipField';
import { formatSiteNames } from './staffLabels';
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
import { CODE_INPUT, EMAIL_INPUT, NAME_INPUT } from '../common/inputPresets';
import { useEditForm } from '../common/useEditForm';
import { useAdministeredSites } from '../sites/useAdministeredSites';

const newAccountSchema = z.object({
  ...createUserFields(z).userShape,
  siteIds: z.array(z.string()),
  isOrganisationAdmin: z.boolean(),
});
const existingAccountSchema = newAccountSchema.omit({ password: true });

function getAccountFormValues(account) {
  return {
    displayName: account.displayName ?? '',
    email: account.email ?? '',
    password: account.password ?? '',
    phone: account.phone ?? '',
    employeeNumber: account.employeeNumber ?? '',
    role: account.role,
    isOrganisationAdmin: account.isOrganisationAdmin ?? false,
    siteIds: account.siteIds,
  };
}

function getAccountFields(values) {
  return { ...values, isOrganisationAdmin: values.role === 'admin' && values.isOrganisationAdmin };
}

/** Returns the confirmation message when `values` remove access, or else null. */
function describeAccessLoss(admin, account, values) {
  const { role, siteIds, isOrganisationAdmin } = getAccountFields(values);
  const removedSiteIds = account.siteIds.filter((siteId) => !siteIds.includes(siteId));
  const losesLastSite = siteIds.length === 0 && removedSiteIds.length > 0;
  if (isOrganisationAdmin) return null;
  if (role === 'admin' && losesLastSite) {
    return 'An administrator who leaves their last site is deactivated.';
  }
  if (account.id === admin.id && account.isOrganisationAdmin) {
    return 'Only another organisation admin can give it back to you.';
  }
  if (account.id === admin.id && (role !== 'admin' || removedSiteIds.length > 0)) {
    return 'Only another administrator can give it back to you.';
  }
  if (losesLastSite && !canEditAccount(admin, { ...account, siteIds })) {
    return 'Only the creator of this account or an organisation admin can give it a site again.';
  }
  return null;
}

/** Edits `route.params.account`, or creates an account when it is undefined. */
export default function StaffFormScreen({ navigation, route }) {
  const account = usePolledRecord(staffCollection, route.params?.account, getUser);
  const accountId = useRecordId(account?.id);
  const { feedback, session } = useStores();
  const { user, site } = useSession();
  const { sites } = useAdministeredSites();
  const { saveRecord } = useServerWrite();
  const canEditAllFields = !account || canAdministerAccount(user, account);

  /** A corrected first password has no expected value, since the server cannot compare one. */
  function saveEdit({ expectedValues: { password, ...expectedValues }, ...changes }) {
    const edit = {
      ...changes,
      expectedValues,
      ...(changes.password && { isPasswordTemporary: true }),
    };
    return saveRecord(staffCollection, (client) => updateUser(client, accountId, edit));
  }

  const form = useEditForm({
    schema: account ? existingAccountSchema : newAccountSchema,
    record: account ?? { role: 'guard', isOrganisationAdmin: false, siteIds: [site.id] },
    fieldViews: {
      displayName: { label: 'Name' },
      email: { label: 'Work email' },
      phone: { label: 'Phone' },
      employeeNumber: { label: 'Employee number' },
      isOrganisationAdmin: {
        label: 'Organisation admin',
        format: (isSet) => (isSet ? 'Yes' : 'No'),
      },
      role: { label: 'Role', format: (role) => ROLE_LABELS[role] },
      siteIds: { label: 'Sites', format: (siteIds) => formatSiteNames(siteIds, sites) },
    },
    getFormValues: getAccountFormValues,
    getFields: getAccountFields,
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
      saveRecord(staffCollection, (client) =>
        createUser(client, { ...fields, id: accountId, isPasswordTemporary: true })
      ),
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
            Use at least {MIN_PASSWORD_LENGTH} characters. They are asked to choose their own after
            signing in.
          </AppText>
        </>
      )}
      {canEditAllFields && (
        <FormPickerField name="role" label="Role" isRequired options={ROLE_LABELS} />
      )}
      {user.isOrganisationAdmin && <OrganisationAdminField />}
      <FormTextField
        name="employeeNumber"
        label="Employee number"
        nextField="phone"
        {...CODE_INPUT}
      />
      <FormTextField name="phone" label="Phone" inputMode="tel" />
      <AppText variant="secondary">Colleagues at their sites can see and call this number.</AppText>
      <SectionTitle title="Sites" />
      <SiteMembershipField sites={sites} />
    </FormScreen>
  );
}
