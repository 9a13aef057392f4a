import { StyleSheet, View } from 'react-native';

import { useStores } from '../../contexts/storesContext';

/** Reports each touch on `children` to the idle lock, without becoming its responder. */
export default function ActivityTracker({ children }) {
  const { idleLock } = useStores();

  function handleTouch() {
    idleLock.recordActivity();
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={handleTouch} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
