import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import PhotoThumbnail from './PhotoThumbnail';
import TouchTarget from './TouchTarget';
import { getBadgeText } from './badgeText';
import { useUploadStatus } from '../../hooks/usePhotoSource';
import { colors, radii, spacing } from '../../theme';

const TILE_SIZE = 108;

/**
 * One photo of a PhotoGallery.
 *
 * @param {string} props.path
 * @param {string} props.label The accessibility label.
 * @param {() => void} props.onPress
 * @param {() => void} [props.onRemove] Adds a remove button.
 */
export default function PhotoTile({ path, label, onPress, onRemove }) {
  const isPending = useUploadStatus(path) === 'pending';
  return (
    <View>
      <TouchTarget label={getBadgeText({ label, isPending })} onPress={onPress}>
        <PhotoThumbnail path={path} label={label} size={TILE_SIZE} />
      </TouchTarget>
      {onRemove && (
        <TouchTarget
          label={`Remove ${label.toLowerCase()}`}
          onPress={onRemove}
          style={styles.removeButton}>
          <View style={styles.removeIcon}>
            <Icon name="close" size={16} color={colors.onPrimary} />
          </View>
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: spacing.tiny,
  },
  removeIcon: { padding: spacing.tiny, borderRadius: radii.round, backgroundColor: colors.text },
});
