import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Passes what the phone knows on to the connection. */
export function watchNetwork(connection) {
  // netinfo would otherwise poll a third party's address, on the member's data.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, details }) =>
    connection.report({ hasNetwork: isConnected !== false, on2g: details?.cellularGeneration === '2g' }),
  );
  AppState.addEventListener('change', (state) => connection.report({ inForeground: state !== 'background' }));
}
