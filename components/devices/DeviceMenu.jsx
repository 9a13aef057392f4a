import { useNavigation } from '@react-navigation/native';

import { describeDeviceSignOut } from './deviceLabels';
import { signOutDevice } from '../../api/devices';
import { deviceCollection } from '../../caching/deviceQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';

export default function DeviceMenu({ device }) {
  const navigation = useNavigation();
  const { feedback } = useStores();
  const { saveRecord } = useServerWrite();

  const [requestSignOut] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Sign out this device?',
      message: describeDeviceSignOut(device),
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveRecord(deviceCollection, (client) => signOutDevice(client, device.id));
    feedback.showMessage('Device signed out');
  });

  return (
    <Panel>
      <MenuRow
        title="Rename device"
        icon="create-outline"
        onPress={() => navigation.navigate('DeviceName', { device })}
      />
      {device.users.length > 0 && (
        <MenuRow
          title="Sign out device"
          hint="If it is lost or stolen"
          icon="log-out-outline"
          tone="red"
          isCommand
          onPress={requestSignOut}
        />
      )}
    </Panel>
  );
}
