import { useState } from 'react';

import { getAccessControlSecret, replaceAccessControlSecret } from '../../api/accessControl';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';

/** Fetches the signing secret on a press. It is held in component state and never persisted. */
export default function SigningSecretCard() {
  const { feedback } = useStores();
  const { site } = useSession();
  const { sendRequest, sendReadRequest } = useServerWrite();
  const [secret, setSecret] = useState(null);

  const [showSecret, isLoading] = useCommand(async () => {
    const response = await sendReadRequest((client) => getAccessControlSecret(client, site.id));
    setSecret(response.secret);
  });

  const [replaceSecret] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Replace the signing secret?',
      message: 'The access system cannot verify events until it has the new secret.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setSecret(null);
    const response = await sendRequest((client) => replaceAccessControlSecret(client, site.id));
    setSecret(response.secret);
  });

  return (
    <Card>
      {secret && <AppText selectable>{secret}</AppText>}
      <AppText variant="secondary">
        {secret
          ? 'Press and hold to copy it. Give it only to whoever runs your access system.'
          : 'Your access system uses it to check that an event comes from this site.'}
      </AppText>
      <ButtonRow>
        <ActionButton
          label={secret ? 'Hide secret' : 'Show secret'}
          variant="secondary"
          isCompact
          isBusy={isLoading}
          onPress={secret ? () => setSecret(null) : showSecret}
        />
        <ActionButton label="Replace" variant="destructive" isCompact onPress={replaceSecret} />
      </ButtonRow>
    </Card>
  );
}
