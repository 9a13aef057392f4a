import { useState } from 'react';

import { useServices, useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';

/** An `entry` that can be shared must be shared before it is discarded. */
export default function UnreadableEntryControls({ entry }) {
  const { feedback, photoStore, queue } = useStores();
  const { sharing } = useServices();
  const [isShared, setIsShared] = useState(false);
  const isShareable = entry.text !== null;

  const [shareEntry] = useCommand(async () => {
    await sharing.shareTextFile({
      fileName: `gatebook-unreadable-change-${entry.sequence}.txt`,
      mimeType: 'text/plain',
      text: entry.text,
    });
    setIsShared(true);
  });
  const [sharePhoto] = useCommand(() => photoStore.shareFile(entry.photoPath));
  const [discardEntry] = useCommand(async () => {
    // The share sheet does not report whether it was cancelled.
    const warning = isShareable ? 'Check first that what you shared arrived.' : 'There is no copy.';
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Discard this change?',
      message: `It will be removed from this device, with any photo of its own, and never sent. ${warning}`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await queue.removeUnreadableEntry(entry);
  });

  return (
    <ButtonRow>
      {isShareable && <ActionButton label="Share file" isCompact onPress={shareEntry} />}
      {entry.photoPath && (
        <ActionButton label="Share photo" variant="secondary" isCompact onPress={sharePhoto} />
      )}
      {(isShared || !isShareable) && (
        <ActionButton label="Discard" variant="destructive" isCompact onPress={discardEntry} />
      )}
    </ButtonRow>
  );
}
