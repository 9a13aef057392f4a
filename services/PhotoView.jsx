import { Image } from 'expo-image';

/**
 * Shows a photo without writing it to disk. On Android, React Native's Image caches every response
 * there, despite `Cache-Control: no-store`.
 *
 * @param {{uri: string, headers?: object}} props.source
 * @param {string} props.label The accessibility label.
 * @param {boolean} props.isThumbnail Crops the photo to fill the view.
 * @param {() => void} props.onError
 */
export default function PhotoView({ source, label, isThumbnail, onError, style }) {
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={source}
      cachePolicy="memory"
      contentFit={isThumbnail ? 'cover' : 'contain'}
      // A photo that is decoded at the size of its view blurs in a zoom.
      allowDownscaling={isThumbnail}
      onError={onError}
      style={style}
    />
  );
}
