import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useT } from '../../i18n/language.js';
import { CallScreen } from './CallScreen.jsx';
import { useSwitchboard } from './useCall.js';

const AWAKE_FOR = 'call';

// A browser refuses to keep a hidden tab awake, and the call goes on regardless.
const letGo = () => {};

function useScreenForCall(inCall) {
  useEffect(() => {
    if (!inCall) return undefined;
    Keyboard.dismiss();
    activateKeepAwakeAsync(AWAKE_FOR).catch(letGo);
    return () => void deactivateKeepAwake(AWAKE_FOR).catch(letGo);
  }, [inCall]);
}

/** The call, over whatever screen or sheet is open. */
export function CallOverlay() {
  const t = useT();
  const { call, inCall, minimised, minimise } = useSwitchboard();
  useScreenForCall(inCall);
  if (!call || minimised) return null;

  const screen = <CallScreen call={call} onMinimise={minimise} />;
  // iOS shows no second Modal over an open sheet.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{screen}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('calls.title')}
      onRequestClose={minimise}
    >
      {screen}
    </Modal>
  );
}
