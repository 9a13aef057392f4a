import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { z } from 'zod';
import { useStore } from 'zustand';

import { useStores } from '../../contexts/storesContext';
import { useHasNetwork } from '../../hooks/useHasNetwork';
import { useLockedUsers } from '../../hooks/useSession';
import { colors, spacing } from '../../theme';
import { UserFacingError } from '../../utils/errors';
import { formatCount } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import FormPasswordField from '../common/FormPasswordField';
import FormTextField from '../common/FormTextField';
import Notice from '../common/Notice';
import Wordmark from '../common/Wordmark';
import { contentStyles } from '../common/contentStyles';
import { EMAIL_INPUT } from '../common/inputPresets';
import { useValidatedForm } from '../common/useValidatedForm';

// Keeps the password field and the button visible above the keyboard.
const KEYBOARD_CLEARANCE = 160;

const signInSchema = z.object({
  email: z.string().trim().min(1, 'Enter your work email'),
  password: z.string().min(1, 'Enter your password'),
});

export default function SignInScreen({ navigation }) {
  const { feedback, session, queue } = useStores();
  const lockedUserIds = useLockedUsers().map((user) => user.id);
  const hasNetwork = useHasNetwork();
  const [wasServerUnavailable, setWasServerUnavailable] = useState(false);
  const actionCount = useStore(
    queue,
    (state) => state.actions.length + state.unreadableEntries.length
  );
  const form = useValidatedForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: submitCredentials,
  });

  async function submitCredentials(credentials) {
    await session.signIn(credentials).catch(handleSignInError);
    const { user, hasPin } = session.getState();
    if (!hasPin && lockedUserIds.includes(user?.id)) {
      feedback.showMessage('Your old PIN was removed. Set a new one in Your account.');
    }
  }

  function handleSignInError(error) {
    setWasServerUnavailable(hasNetwork && Boolean(error.isServerUnavailable));
    if (error.status === 429 || error.isAccountDeactivated) throw error;
    throw new UserFacingError('Sign-in failed, try again', { cause: error });
  }

  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={[contentStyles.column, styles.content]}
        keyboardShouldPersistTaps="handled">
        <Wordmark size={54} />
        <AppText variant="greeting" role="heading" style={styles.tagline}>
          Visitors, patrols and shifts for your site
        </AppText>
        <FormProvider {...form.methods}>
          <FormTextField
            name="email"
            label="Work email"
            nextField="password"
            autoComplete="username"
            {...EMAIL_INPUT}
          />
          <FormPasswordField
            name="password"
            label="Password"
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={form.submitForm}
          />
        </FormProvider>
        {form.errorMessage && <Notice tone="red" text={form.errorMessage} />}
        <ActionButton
          label="Sign in"
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
          style={styles.button}
        />
        {lockedUserIds.length > 0 && (
          <ActionButton
            label="Use a PIN instead"
            variant="link"
            isCompact
            onPress={navigation.goBack}
          />
        )}
        {hasNetwork && form.errorMessage && wasServerUnavailable && (
          <Notice text="The server was not available. Wait a moment, or check the network." />
        )}
        {!hasNetwork && (
          <Notice icon="cloud-offline-outline" text="Offline. Signing in needs a connection." />
        )}
        {actionCount > 0 && (
          <Notice
            tone="grey"
            icon="cloud-upload-outline"
            text={`${formatCount(actionCount, 'unsent change')} saved on this device`}
          />
        )}
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1, justifyContent: 'center', maxWidth: 440, paddingHorizontal: 20 },
  tagline: { marginBottom: spacing.section },
  button: { marginTop: spacing.gap },
});
