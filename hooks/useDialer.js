import { useServices, useStores } from '../contexts/storesContext';

/** Returns `callNumber(phone)`, which shows the number on a device that cannot make calls. */
export function useDialer() {
  const { dialer } = useServices();
  const { feedback } = useStores();

  return async function callNumber(phone) {
    try {
      await dialer.dialNumber(phone);
    } catch {
      feedback.showWarning(`This device could not make the call. Dial ${phone} on a phone.`);
    }
  };
}
