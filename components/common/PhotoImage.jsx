import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { useServices } from '../../contexts/storesContext';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { colors, spacing } from '../../theme';

/**
 * A photo that fills its parent. Its source is the local file until `path` is uploaded, and then
 * the server. It needs a dark background unless `isThumbnail` is true.
 *
 * @param {string} props.path
 * @param {string} props.label The accessibility label.
 * @param {boolean} [props.isThumbnail]
 */
export default function PhotoImage({ path, label, isThumbnail = false }) {
  const { photos } = useServices();
  const { source, hasFailed, reportFailure } = usePhotoSource(path, isThumbnail);
  const color = isThumbnail ? colors.muted : colors.onPrimary;
  return (
    <View style={styles.frame}>
      <Icon name={hasFailed ? 'cloud-offline-outline' : 'image-outline'} color={color} />
      {hasFailed && !isThumbnail && (
        <AppText color={color} style={styles.message}>
          Could not load this photo. Check the connection.
        </AppText>
      )}
      {source && (
        <photos.PhotoView
          source={source}
          label={label}
          isThumbnail={isThumbnail}
          onError={reportFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  message: { padding: spacing.gutter, textAlign: 'center' },
});
