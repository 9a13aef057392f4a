import { PHOTO_LIMIT_MESSAGE } from '@gatebook/domain/incidents';
import { MAX_INCIDENT_PHOTO_COUNT } from '@gatebook/domain/limits';
import { MAX_PHOTO_SIDE_PX } from '@gatebook/domain/media';

import { useServices, useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { usePhotoStaging } from '../../hooks/usePhotoStaging';
import { getErrorMessage } from '../../utils/errors';

/** Takes `form.methods`, and returns the handlers that change the form's `photoPaths`. */
export function useIncidentPhotos({ getValues, setValue }) {
  const { photos, permissions } = useServices();
  const { feedback } = useStores();
  const stagePhoto = usePhotoStaging();

  function setPhotoPaths(photoPaths) {
    setValue('photoPaths', photoPaths, { shouldDirty: true });
  }

  async function takePhotoWithPermission() {
    if (await permissions.requestPermission('camera')) return photos.takePhoto();
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Camera needed to take a photo',
      message: 'Allow Gatebook to use the camera in the settings.',
      confirmLabel: 'Open settings',
    });
    if (isConfirmed) await permissions.openSettings();
    return [];
  }

  /** Never throws, so that one unreadable `sourceUri` does not abort a multiple selection. */
  async function addPhoto(sourceUri) {
    try {
      const photoPath = await stagePhoto(sourceUri, MAX_PHOTO_SIDE_PX);
      setPhotoPaths([...getValues('photoPaths'), photoPath]);
    } catch (error) {
      feedback.showWarning(getErrorMessage(error));
    }
  }

  const [addPhotos, isAddingPhotos] = useCommand(async (getSourceUris) => {
    const remainingCount = MAX_INCIDENT_PHOTO_COUNT - getValues('photoPaths').length;
    const sourceUris = await getSourceUris(remainingCount);
    if (sourceUris.length > remainingCount) feedback.showWarning(PHOTO_LIMIT_MESSAGE);
    for (const sourceUri of sourceUris.slice(0, remainingCount)) await addPhoto(sourceUri);
  });

  return {
    isAddingPhotos,
    takePhoto: () => addPhotos(takePhotoWithPermission),
    pickPhotos: () => addPhotos(photos.pickPhotos),
    removePhoto: (photoPath) =>
      setPhotoPaths(getValues('photoPaths').filter((path) => path !== photoPath)),
  };
}
