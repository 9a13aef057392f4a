import { useServices, useStores } from '../../contexts/storesContext';

/** Returns `composeText(phones, text)`, which shows a warning on a device without messaging. */
export function useTextComposer() {
  const { textMessages } = useServices();
  const { feedback } = useStores();

  return async function composeText(phones, text) {
    try {
      await textMessages.composeMessage(phones, text);
    } catch {
      feedback.showWarning('This device could not open a text message. Use a phone or the radio.');
    }
  };
}
