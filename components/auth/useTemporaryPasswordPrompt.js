import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';

/**
 * Opens ChangePassword once per mount for a user who has a temporary password. It waits until the
 * device is online and the calling screen is focused, so it interrupts no form.
 */
export function useTemporaryPasswordPrompt() {
  const navigation = useNavigation();
  const { user } = useSession();
  const isPromptDue = useStore(
    useStores().connection,
    ({ isOnline }) => Boolean(user?.isPasswordTemporary) && isOnline
  );
  const hasPromptedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (!isPromptDue || hasPromptedRef.current) return;
      hasPromptedRef.current = true;
      navigation.navigate('ChangePassword', { isPrompted: true });
    }, [isPromptDue, navigation])
  );
}
