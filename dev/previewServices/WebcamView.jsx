import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { ignoreError } from '../../utils/async';

const VIDEO_STYLE = { width: '100%', height: '100%', objectFit: 'cover', transform: 'scaleX(-1)' };

function stopStream(stream) {
  stream.getTracks().forEach((track) => track.stop());
}

/** In a browser, expo-camera reports that it is ready before the video has a frame to capture. */
export default function WebcamView({ ref, onReady, onError, style }) {
  const videoRef = useRef(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    const streamPromise = navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user' } });
    streamPromise.then(
      (stream) => {
        video.srcObject = stream;
      },
      () => reportError()
    );
    return () => {
      streamPromise.then(stopStream, ignoreError);
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const video = videoRef.current;
      const canvas = document.createElement('canvas');
      canvas.width = video.videoWidth;
      canvas.height = video.videoHeight;
      canvas.getContext('2d').drawImage(video, 0, 0);
      return canvas.toDataURL('image/jpeg');
    },
  }));

  return (
    <View style={style}>
      <video ref={videoRef} autoPlay muted playsInline onPlaying={onReady} style={VIDEO_STYLE} />
    </View>
  );
}
