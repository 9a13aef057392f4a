import { useState } from 'react';

import { sendAccessControlTestEvent } from '../../api/accessControl';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import ScreenFooter from '../common/ScreenFooter';

function getResultTone({ isDelivered, isSlow }) {
  if (!isDelivered) return 'red';
  return isSlow ? 'amber' : 'green';
}

export default function TestEventFooter() {
  const { site } = useSession();
  const { sendRequest } = useServerWrite();
  const [result, setResult] = useState(null);

  const [sendTestEvent, isSending] = useCommand(async () => {
    setResult(null);
    setResult(await sendRequest((client) => sendAccessControlTestEvent(client, site.id)));
  });

  return (
    <ScreenFooter>
      {result && <Notice text={result.message} tone={getResultTone(result)} />}
      <ActionButton label="Send test event" isBusy={isSending} onPress={sendTestEvent} />
    </ScreenFooter>
  );
}
