import { useServices, useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';

/** Returns functions that open the device's own apps with a message that `visitor` has arrived. */
export function useHostMessage(host, visitor) {
  const { mail, textMessages } = useServices();
  const { feedback } = useStores();
  const { site } = useSession();
  const visitorText = [visitor.fullName, visitor.company].filter(Boolean).join(' from ');
  const text = `${visitorText} is here to see you at ${site.name}.`;

  function showFailure() {
    const contact = host.phone ?? host.email;
    feedback.showWarning(`This device could not open a message. Reach the host at ${contact}.`);
  }

  async function composeMail() {
    const subject = `Your visitor: ${visitor.fullName}`;
    await mail.composeMail({ address: host.email, subject, text }).catch(showFailure);
  }

  /** A text, or a mail when the host has no phone or the device cannot send texts. */
  async function composeMessage() {
    if (!host.phone) return composeMail();
    const handleFailure = host.email ? composeMail : showFailure;
    return textMessages.composeMessage([host.phone], text).catch(handleFailure);
  }

  return { composeMessage, composeMail };
}
