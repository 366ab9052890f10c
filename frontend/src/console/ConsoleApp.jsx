import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FeedbackHost } from '../components/FeedbackHost.jsx';
import { loadIcons } from '../components/Icon.jsx';
import { ErrorState, Loading } from '../components/index.js';
import { colors } from '../constants/theme.js';
import { PhoneContext } from '../hooks/usePhone.js';
import { openDesk } from '../services/console/openDesk.js';
import { restoreLanguage } from './language.js';
import { OperatorGate } from './shell/OperatorGate.jsx';

function Launch({ parts }) {
  const [{ desk, error }, setLaunch] = useState({});
  useEffect(() => {
    Promise.all([openDesk(parts), restoreLanguage(), loadIcons()]).then(
      ([opened]) => setLaunch({ desk: opened }),
      (failure) => setLaunch({ error: failure }),
    );
  }, [parts]);

  if (error) return <ErrorState error={error} onRetry={() => window.location.reload()} />;
  if (!desk) return <Loading />;
  return (
    <PhoneContext value={desk}>
      <OperatorGate />
    </PhoneContext>
  );
}

export default function ConsoleApp({ parts }) {
  return (
    <View style={styles.window}>
      <Launch parts={parts} />
      <FeedbackHost />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.page },
});
