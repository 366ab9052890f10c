import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FeedbackHost } from '../components/FeedbackHost.jsx';
import { colors, MAX_APP_WIDTH } from '../constants/theme.js';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen.js';

/** Keeps every screen above the keyboard and the home bar, so that no screen has to. */
export function AppFrame({ children }) {
  const { bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <StatusBar style="light" />
      <View role="main" style={styles.app}>
        {children}
        <FeedbackHost />
      </View>
      {!keyboardOpen && <View style={[styles.homeBar, { height: bottom }]} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.rule },
  app: { flex: 1, width: '100%', maxWidth: MAX_APP_WIDTH, backgroundColor: colors.page },
  homeBar: { width: '100%', backgroundColor: colors.card },
});
