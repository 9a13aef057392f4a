import { createDeviceShape } from '@gatebook/domain/deviceFields';
import { z } from 'zod';

import { getDevice, updateDevice } from '../../api/devices';
import { deviceCollection } from '../../caching/deviceQueries';
import { usePolledRecord } from '../../hooks/usePolledRecord';
import { useServerWrite } from '../../hooks/useServerWrite';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const deviceSchema = z.object(createDeviceShape(z));

const FIELD_VIEWS = { name: { label: 'Device name' } };

export default function DeviceNameScreen({ route }) {
  const device = usePolledRecord(deviceCollection, route.params.device, getDevice);
  const { saveRecord } = useServerWrite();

  const form = useEditForm({
    schema: deviceSchema,
    record: device,
    fieldViews: FIELD_VIEWS,
    getFormValues: ({ name }) => ({ name }),
    onSave: (edit) =>
      saveRecord(deviceCollection, (client) => updateDevice(client, device.id, edit)),
    onSuccess: useSuccessHandler('Device renamed'),
  });

  return (
    <FormScreen title="Rename device" form={form} submitLabel="Save name">
      <FormTextField name="name" label="Device name" isRequired />
      <AppText variant="secondary">For example, Desk tablet or Patrol phone.</AppText>
    </FormScreen>
  );
}
