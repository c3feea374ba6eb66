import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { appPlatform } from './src/infrastructure/di/appPlatform';
import type { Platform } from './src/infrastructure/platform';
import { Entrance } from './src/pages/Entrance';
import { StorageGate } from './src/pages/StorageGate';
import { Themed } from './src/pages/Themed';

export function App({ platform = appPlatform }: { platform?: Platform }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Themed secrets={platform.secrets}>
          <StorageGate>
            <Entrance platform={platform} />
          </StorageGate>
        </Themed>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
