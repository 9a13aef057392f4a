import { MAX_SELFIE_SIDE_PX } from '@gatebook/domain/media';
import { useRef, useState } from 'react';

import { useCommand } from '../../hooks/useCommand';
import { usePhotoStaging } from '../../hooks/usePhotoStaging';

/** The state that SelfiePreview and SelfieButton share. `photoPath` is null before a capture. */
export function useSelfie() {
  const stagePhoto = usePhotoStaging();
  const cameraRef = useRef(null);
  const [cameraStatus, setCameraStatus] = useState('starting');
  const [photoPath, setPhotoPath] = useState(null);

  const [takeSelfie, isCapturing] = useCommand(async () => {
    const uri = await cameraRef.current.takePicture();
    setPhotoPath(await stagePhoto(uri, MAX_SELFIE_SIDE_PX));
  });

  function restartCamera() {
    setCameraStatus('starting');
    setPhotoPath(null);
  }

  return {
    photoPath,
    cameraRef,
    cameraStatus,
    setCameraStatus,
    isCapturing,
    takeSelfie,
    restartCamera,
  };
}
