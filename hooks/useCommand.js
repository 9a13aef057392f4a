import { useRef, useState } from 'react';

import { useStores } from '../contexts/storesContext';
import { getErrorMessage } from '../utils/errors';

/**
 * Wraps the async handler of a button: a press is ignored while it runs, and a failure shows in the
 * snackbar.
 *
 * @returns {[(...parameters) => Promise<void>, boolean]} The handler, and whether it is running.
 */
export function useCommand(command) {
  const { feedback } = useStores();
  // State alone would let a second press through before the next render.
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
