import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import PhotoTile from './PhotoTile';
import PhotoViewer from './PhotoViewer';
import { spacing } from '../../theme';

/**
 * Thumbnails that open the full-screen viewer.
 *
 * @param {string[]} props.paths
 * @param {string} [props.label] The label of a photo, numbered when there are several `paths`.
 * @param {(path: string) => void} [props.onRemove] Adds a remove button to each photo.
 * @param {string[]} [props.readOnlyPaths] The photos that get no remove button.
 */
export default function PhotoGallery({ paths, label = 'Photo', onRemove, readOnlyPaths = [] }) {
  const [openPath, setOpenPath] = useState(null);
  const photos = paths.map((path, index) => ({
    path,
    label: paths.length > 1 ? `${label} ${index + 1} of ${paths.length}` : label,
  }));

  function canRemovePhoto(path) {
    return Boolean(onRemove) && !readOnlyPaths.includes(path);
  }

  function openPhoto(path) {
    Keyboard.dismiss();
    setOpenPath(path);
  }

  return (
    <View style={styles.grid}>
      {photos.map((photo) => (
        <PhotoTile
          key={photo.path}
          {...photo}
          onPress={() => openPhoto(photo.path)}
          onRemove={canRemovePhoto(photo.path) ? () => onRemove(photo.path) : undefined}
        />
      ))}
      {paths.includes(openPath) && (
        <PhotoViewer
          photos={photos}
          index={paths.indexOf(openPath)}
          onChangeIndex={(index) => setOpenPath(paths[index])}
          onClose={() => setOpenPath(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
