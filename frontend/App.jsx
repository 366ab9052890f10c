import { SafeAreaProvider } from 'react-native-safe-area-context';
import { checkAppAdapters } from './src/interfaces.js';
import { Root } from './src/navigation/Root';

/** Takes `{ settings, mediaStore, notifier }` and gives the root component. */
export function createApp(parts) {
  checkAppAdapters(parts);
  return function App() {
    return (
      <SafeAreaProvider>
        <Root parts={parts} />
      </SafeAreaProvider>
    );
  };
}
