import { createPatrolFields } from '@gatebook/domain/patrolFields';
import { useEffect } from 'react';
import { z } from 'zod';

import { QR_REPLACEMENT_CONFIRMATION } from './qrReplacement';
import { createCheckpoint, getCheckpoint, updateCheckpoint } from '../../api/checkpoints';
import { checkpointCollection } from '../../caching/patrolQueries';
import { useStores } from '../../contexts/storesContext';
import { usePolledRecord } from '../../hooks/usePolledRecord';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { colors } from '../../theme';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import IconButton from '../common/IconButton';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const { newCheckpointShape, checkpointShape } = createPatrolFields(z);
const createSchema = z.object(newCheckpointShape);
const editSchema = z.object(checkpointShape);

const FIELD_VIEWS = { name: { label: 'Name' }, qrValue: { label: 'QR value' } };

/** Edits `route.params.checkpoint`, or creates one. LabelScannerScreen adds `scannedLabel`. */
export default function CheckpointFormScreen({ navigation, route }) {
  const scannedLabel = route.params?.scannedLabel;
  const checkpoint = usePolledRecord(checkpointCollection, route.params?.checkpoint, getCheckpoint);
  const { feedback } = useStores();
  const { site } = useSession();
  const { saveRecord } = useServerWrite();
  const id = useRecordId(checkpoint?.id);

  const form = useEditForm({
    schema: checkpoint ? editSchema : createSchema,
    record: checkpoint,
    fieldViews: FIELD_VIEWS,
    getFormValues: ({ name, qrValue }) => ({ name: name ?? '', qrValue: qrValue ?? '' }),
    confirmSubmit({ qrValue }, seenCheckpoint) {
      const isReplacement = checkpoint && qrValue !== seenCheckpoint.qrValue;
      return !isReplacement || feedback.requestConfirmation(QR_REPLACEMENT_CONFIRMATION);
    },
    onCreate: (fields) =>
      saveRecord(checkpointCollection, (client) =>
        createCheckpoint(client, { ...fields, id, siteId: site.id })
      ),
    onSave: (edit) =>
      saveRecord(checkpointCollection, (client) => updateCheckpoint(client, id, edit)),
    onSuccess: useSuccessHandler('Checkpoint saved'),
  });

  const { setValue } = form.methods;
  useEffect(() => {
    if (!scannedLabel) return;
    setValue('qrValue', scannedLabel.qrValue, { shouldDirty: true, shouldValidate: true });
  }, [scannedLabel, setValue]);

  return (
    <FormScreen
      title={checkpoint ? 'Edit checkpoint' : 'New checkpoint'}
      form={form}
      submitLabel="Save checkpoint">
      <FormTextField name="name" label="Name" isRequired autoFocus={!checkpoint} />
      <FormTextField
        name="qrValue"
        label="QR value"
        isRequired={Boolean(checkpoint)}
        placeholder={checkpoint ? undefined : 'Generated if left empty'}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="scan-outline"
            label="Scan an existing label"
            color={colors.primary}
            onPress={() => navigation.navigate('LabelScanner')}
          />
        }
      />
      <AppText variant="secondary">
        To keep a QR label that is already on the wall, scan it or enter its value.
      </AppText>
    </FormScreen>
  );
}
