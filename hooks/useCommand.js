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
  const [isRunning, setIsRunning] = useState(false);

  async function runCommand(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await command(...parameters);
    } catch (error) {
      feedback.showWarning(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runCommand, isRunning];
}
