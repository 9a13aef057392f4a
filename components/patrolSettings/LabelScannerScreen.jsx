import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../contexts/storesContext';
import Notice from '../common/Notice';
import QrScanner from '../common/QrScanner';
import Screen from '../common/Screen';

/** Scans a label, and passes its value to CheckpointFormScreen as `route.params.scannedLabel`. */
export default function LabelScannerScreen({ navigation }) {
  const { haptics } = useServices();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  function returnValue(qrValue) {
    haptics.playSuccess();
    navigation.popTo('CheckpointForm', { scannedLabel: { qrValue } }, { merge: true });
  }

  return (
    <Screen title="Scan an existing label">
      <QrScanner
        onScan={returnValue}
        permissionHint="Allow the camera, or go back and type the value.">
        <Notice tone="indigo" icon="qr-code-outline" text="Point the camera at the label" />
      </QrScanner>
    </Screen>
  );
}
