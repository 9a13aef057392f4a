import { MIN_PASSWORD_LENGTH } from '@gatebook/domain/limits';
import { createUserFields } from '@gatebook/domain/userFields';
import { z } from 'zod';

import { updateUser } from '../../api/users';
import { useServerWrite } from '../../hooks/useServerWrite';
import AppText from '../common/AppText';
import FormPasswordField from '../common/FormPasswordField';
import FormScreen from '../common/FormScreen';
import RecordHeading from '../common/RecordHeading';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { useValidatedForm } from '../common/useValidatedForm';

const passwordSchema = z.object({ password: createUserFields(z).userShape.password });

export default function ResetPasswordScreen({ route }) {
  const { account } = route.params;
  const { sendRequest } = useServerWrite();

  const form = useValidatedForm({
    schema: passwordSchema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) =>
      sendRequest((client) =>
        updateUser(client, account.id, { password, isPasswordTemporary: true })
      ),
    onSuccess: useSuccessHandler('Password reset'),
  });

  return (
    <FormScreen title="Reset password" form={form} submitLabel="Save password">
      <RecordHeading title={account.displayName} subtitle={account.email} />
      <FormPasswordField name="password" label="New password" isRequired autoComplete="off" />
      <AppText variant="secondary">
        Use at least {MIN_PASSWORD_LENGTH} characters. They will be signed out on every device, and
        asked to choose their own password after signing in.
      </AppText>
    </FormScreen>
  );
}
