import { MIN_PASSWORD_LENGTH } from '@gatebook/domain/limits';
import { createUserFields } from '@gatebook/domain/userFields';
import { useRef } from 'react';
import { z } from 'zod';

import { changePassword } from '../../api/auth';
import { useStores } from '../../contexts/storesContext';
import { useServerWrite } from '../../hooks/useServerWrite';
import { ignoreError } from '../../utils/async';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import FormPasswordField from '../common/FormPasswordField';
import FormScreen from '../common/FormScreen';
import Notice from '../common/Notice';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { useValidatedForm } from '../common/useValidatedForm';

const passwordChangeSchema = z
  .object({ ...createUserFields(z).passwordChangeShape, repeatedPassword: z.string() })
  .refine((values) => values.repeatedPassword === values.newPassword, {
    path: ['repeatedPassword'],
    error: 'The two new passwords differ',
  });

/** `route.params.isPrompted` is true when the app has opened it for a temporary password. */
export default function ChangePasswordScreen({ navigation, route }) {
  const isPrompted = Boolean(route.params?.isPrompted);
  const { session } = useStores();
  const { sendRequest } = useServerWrite();
  // The new password of the first request that got no response. It may be the current one now.
  const unansweredPasswordRef = useRef(null);

  async function submitPasswords({ currentPassword, newPassword }) {
    const sendChange = (password) =>
      sendRequest((client) => changePassword(client, { currentPassword: password, newPassword }));
    try {
      await sendChange(currentPassword);
    } catch (error) {
      if (error.isServerUnavailable) unansweredPasswordRef.current ??= newPassword;
      if (error.code !== 'current_password_incorrect' || !unansweredPasswordRef.current)
        throw error;
      await sendChange(unansweredPasswordRef.current);
    }
    // Reloads `user.isPasswordTemporary`. After a failure, the next pull does.
    await session.refreshSession().catch(ignoreError);
  }

  const form = useValidatedForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    onSubmit: submitPasswords,
    onSuccess: useSuccessHandler('Password changed'),
  });

  return (
    <FormScreen
      title={isPrompted ? 'Choose your password' : 'Change password'}
      form={form}
      submitLabel="Save password"
      footerAction={
        isPrompted && <ActionButton label="Later" variant="secondary" onPress={navigation.goBack} />
      }>
      {isPrompted && (
        <Notice
          tone="grey"
          text="Your password is temporary, and an administrator knows it. Choose one that only you know."
        />
      )}
      <FormPasswordField
        name="currentPassword"
        label="Current password"
        isRequired
        autoComplete="current-password"
        nextField="newPassword"
      />
      <FormPasswordField
        name="newPassword"
        label="New password"
        isRequired
        autoComplete="new-password"
        nextField="repeatedPassword"
      />
      <FormPasswordField
        name="repeatedPassword"
        label="Repeat new password"
        isRequired
        autoComplete="new-password"
      />
      <AppText variant="secondary">
        Use at least {MIN_PASSWORD_LENGTH} characters. Your other devices will be signed out.
      </AppText>
    </FormScreen>
  );
}
