import { INCIDENT_CATEGORY_LABELS, INCIDENT_SEVERITY_LABELS } from '@gatebook/domain/incidents';
import { MAX_INCIDENT_PHOTO_COUNT } from '@gatebook/domain/limits';
import { useWatch } from 'react-hook-form';

import IncidentPresets from './IncidentPresets';
import OccurrenceFields from './OccurrenceFields';
import { useIncidentPhotos } from './useIncidentPhotos';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import ButtonRow from '../common/ButtonRow';
import Columns from '../common/Columns';
import DraftNotice from '../common/DraftNotice';
import FieldRow from '../common/FieldRow';
import FormPickerField from '../common/FormPickerField';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import LoadingState from '../common/LoadingState';
import PhotoGallery from '../common/PhotoGallery';
import SectionTitle from '../common/SectionTitle';

/**
 * The FormScreen of a new or an edited incident.
 *
 * @param {{label: string, onPress: () => void}} [props.link] Shown beside the first section's title.
 * @param {string} [props.reportedAt] Absent for a new incident.
 * @param {string[]} [props.protectedPhotoPaths] The photos that the user may not remove.
 * @param {boolean} [props.hasTwoColumns] The photos are then beside the other fields.
 */
export default function IncidentForm({
  title,
  form,
  submitLabel,
  link,
  reportedAt,
  protectedPhotoPaths = [],
  hasTwoColumns = false,
}) {
  const photoPaths = useWatch({ control: form.methods.control, name: 'photoPaths' });
  const { takePhoto, pickPhotos, removePhoto, isAddingPhotos } = useIncidentPhotos(form);
  const canAddPhotos = !isAddingPhotos && photoPaths.length < MAX_INCIDENT_PHOTO_COUNT;
  const buttonProps = { variant: 'secondary', isCompact: true, disabled: form.isSubmitting };

  const detailsColumn = (
    <>
      <SectionTitle title="What happened" action={link} />
      {!reportedAt && <IncidentPresets />}
      <FormTextField name="locationText" label="Location" nextField="description" />
      <FormTextField name="description" label="Description" isRequired multiline />
      <FieldRow>
        <FormPickerField name="category" label="Category" options={INCIDENT_CATEGORY_LABELS} />
        <FormPickerField name="severity" label="Severity" options={INCIDENT_SEVERITY_LABELS} />
      </FieldRow>
      <OccurrenceFields reportedAt={reportedAt} />
    </>
  );
  const photosColumn = (
    <>
      <SectionTitle title={`Photos (${photoPaths.length} of ${MAX_INCIDENT_PHOTO_COUNT})`} />
      {photoPaths.length > 0 && (
        <PhotoGallery
          paths={photoPaths}
          readOnlyPaths={protectedPhotoPaths}
          onRemove={form.isSubmitting ? undefined : removePhoto}
        />
      )}
      {protectedPhotoPaths.length > 0 && (
        <AppText variant="secondary">
          Only a supervisor can remove a saved photo from this incident.
        </AppText>
      )}
      {isAddingPhotos && <LoadingState />}
      {canAddPhotos && (
        <ButtonRow>
          <ActionButton
            label="Take photo"
            icon="camera-outline"
            onPress={takePhoto}
            {...buttonProps}
          />
          <ActionButton
            label="From library"
            icon="images-outline"
            onPress={pickPhotos}
            {...buttonProps}
          />
        </ButtonRow>
      )}
    </>
  );

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={submitLabel}
      hasTwoColumns={hasTwoColumns}
      isSubmitDisabled={isAddingPhotos}>
      <DraftNotice form={form} />
      <Columns first={detailsColumn} second={photosColumn} isSideBySide={hasTwoColumns} />
    </FormScreen>
  );
}
