import { Image, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { colors, spacing } from '../../theme';

/**
 * A photo that fills its parent: the local file until it is uploaded, and then the server's copy.
 * Without `isThumbnail` it expects a dark background.
 *
 * @param {string} props.path
 * @param {string} props.label The accessibility label.
 * @param {boolean} [props.isThumbnail]
 */
export default function PhotoImage({ path, label, isThumbnail = false }) {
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
        <Image
          accessible
          aria-label={label}
          source={source}
          resizeMode={isThumbnail ? 'cover' : 'contain'}
          // Android otherwise decodes a local file at the size of the view, which blurs a zoom.
          resizeMethod={isThumbnail ? 'auto' : 'scale'}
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
