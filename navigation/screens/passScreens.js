import PassScannerScreen from '../../components/passes/PassScannerScreen';

export const passScreens = [{ name: 'PassScanner', component: PassScannerScreen }];
