import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PlatformContext } from './src/hooks/usePlatform';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartupGate } from './src/screens/Startup/StartupGate';

/** `platform` holds the device adapters; see src/platform/createNativePlatform.js. */
export default function App({ platform }) {
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="light" />
            <StartupGate>
              <RootNavigator />
            </StartupGate>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}
