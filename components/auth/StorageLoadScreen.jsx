import LaunchScreen from './LaunchScreen';
import { useLoadStatus } from '../../contexts/storesContext';
import { colors } from '../../theme';
import EmptyState from '../common/EmptyState';
import Wordmark from '../common/Wordmark';

export default function StorageLoadScreen() {
  const { loadStatus, retryLoad } = useLoadStatus();
  return (
    <LaunchScreen>
      <Wordmark size={56} color={colors.onPrimary} />
      {loadStatus === 'failed' && (
        <EmptyState
          title="Could not read this device's storage"
          hint="Nothing has been deleted. Try again, or restart the device."
          action={{ label: 'Try again', onPress: retryLoad }}
        />
      )}
    </LaunchScreen>
  );
}
