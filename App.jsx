import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { KaushanScript_400Regular } from '@expo-google-fonts/kaushan-script/400Regular';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import AlertLayer from './components/alerts/AlertLayer';
import ActivityTracker from './components/auth/ActivityTracker';
import LaunchScreen from './components/auth/LaunchScreen';
import AppSnackbar from './components/common/AppSnackbar';
import ConfirmDialog from './components/common/ConfirmDialog';
import ErrorBoundary from './components/common/ErrorBoundary';
import StoresProvider from './contexts/StoresProvider';
import RootNavigator from './navigation/RootNavigator';
import { paperTheme } from './theme';

const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  KaushanScript_400Regular,
  ...Ionicons.font,
};

/** @param {object} props.services The device adapters; see services/index.js. */
export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoresProvider services={services}>
            {/* Inside the stores, so that the queue is still sent after a screen has crashed. */}
            <ErrorBoundary crashReporter={services.crashReporter}>
              <ActivityTracker>
                <AlertLayer />
                <PaperProvider theme={paperTheme}>
                  <StatusBar style="dark" />
                  {areFontsLoaded || fontError ? <RootNavigator /> : <LaunchScreen />}
                  <ConfirmDialog />
                  <AppSnackbar />
                </PaperProvider>
              </ActivityTracker>
            </ErrorBoundary>
          </StoresProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
