import { StyleSheet, View } from 'react-native';

import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import IconButton from '../common/IconButton';
import PhotoGallery from '../common/PhotoGallery';

/** Sharing recovers a photo that the server rejects, or whose author can no longer sign in. */
export default function QueuedPhoto({ path, canShare }) {
  const { photoStore } = useStores();
  const [sharePhoto] = useCommand(() => photoStore.shareFile(path));
  return (
    <View style={styles.row}>
      <PhotoGallery paths={[path]} />
      {canShare && <IconButton icon="share-outline" label="Share photo" onPress={sharePhoto} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
