import { useState } from 'react';

import { sendAccessControlTestEvent } from '../../api/accessControl';
import { useCommand } from '../../stores/useCommand';
import { useServerWrite } from '../../stores/useServerWrite';
import { useSession } from '../../stores/useSession';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import ScreenFooter from '../common/ScreenFooter';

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
      {result && <Notice text={result.message} tone={result.isDelivered ? 'green' : 'red'} />}
      <ActionButton label="Send test event" isBusy={isSending} onPress={sendTestEvent} />
    </ScreenFooter>
  );
}
