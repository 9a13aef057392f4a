import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import PhotoImage from './PhotoImage';
import { useUploadStatus } from '../../hooks/usePhotoSource';
import { colors, radii, spacing, tones } from '../../theme';

const UPLOAD_MARKS = {
  pending: { icon: 'cloud-upload-outline', ...tones.amber },
  rejected: { icon: 'alert-circle-outline', ...tones.red },
};

/**
 * A square photo, with a status icon while the upload of `path` is in the queue.
 *
 * @param {string} props.path
 * @param {string} props.label The accessibility label.
 * @param {number} [props.size]
 */
export default function PhotoThumbnail({ path, label, size = 56 }) {
  const mark = UPLOAD_MARKS[useUploadStatus(path)];
  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      <PhotoImage key={path} path={path} label={label} isThumbnail />
      {mark && (
        <View style={[styles.mark, { backgroundColor: mark.background }]}>
          <Icon name={mark.icon} size={14} color={mark.foreground} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.divider },
  mark: {
    position: 'absolute',
    bottom: spacing.tiny,
    left: spacing.tiny,
    padding: spacing.tiny,
    borderRadius: radii.round,
  },
});
