import { useServices, useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';

/** Takes the result of useDraftForm, and returns the handlers that change its `photoPaths`. */
export function useIncidentPhotos(form) {
  const { photos, permissions } = useServices();
  const { feedback } = useStores();
  const { getValues, setValue } = form.methods;
  const [addPhotos, isAddingPhotos] = useCommand(form.addPhotos);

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

  function removePhoto(photoPath) {
    const photoPaths = getValues('photoPaths').filter((path) => path !== photoPath);
    setValue('photoPaths', photoPaths, { shouldDirty: true });
  }

  return {
    isAddingPhotos,
    takePhoto: () => addPhotos(takePhotoWithPermission),
    pickPhotos: () => addPhotos(photos.pickPhotos),
    removePhoto,
  };
}
