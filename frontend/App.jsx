import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard, CrashReporterContext } from './src/components/CrashGuard.jsx';
import { checkAppAdapters } from './src/interfaces.js';
import { Root } from './src/navigation/Root';

/** Takes `{ settings, mediaStore, notifier, crashReporter }` and gives the root component. */
export function createApp({ crashReporter, ...parts }) {
  checkAppAdapters(parts);
  return function App() {
    return (
      <SafeAreaProvider>
        <CrashReporterContext value={crashReporter}>
          <CrashGuard>
            <Root parts={parts} />
          </CrashGuard>
        </CrashReporterContext>
      </SafeAreaProvider>
    );
  };
}
