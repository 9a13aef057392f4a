import { useRef, useState } from 'react';

import { useStores } from '../contexts/storesContext';
import { getErrorMessage } from '../utils/errors';

/**
 * Wraps the async press handler `command`. Calls are ignored while it runs, and an error that it
 * throws is shown in the snackbar.
 *
 * @returns {[(...parameters) => Promise<void>, boolean]} The handler, and whether it is running.
 */
export function useCommand(command) {
  const { feedback } = useStores();
  // A ref, because a second press can arrive before `isRunning` is rendered.
  const isRunningRef = useRef(false);
  const warningRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);

  async function runCommand(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    // The warning of the previous attempt would hide the message of this one.
    if (feedback.getState().message === warningRef.current) feedback.dismissMessage();
    try {
      await command(...parameters);
    } catch (error) {
      feedback.showWarning(getErrorMessage(error));
      warningRef.current = feedback.getState().message;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runCommand, isRunning];
}
