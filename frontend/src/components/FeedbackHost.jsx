import { SECOND } from '@haatbaat/domain/time.js';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { colors, MAX_APP_WIDTH, radius, shadows, space } from '../constants/theme.js';
import { useFeedback } from '../stores/feedback.js';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './Layout.jsx';
import { LinkRow } from './LinkRow.jsx';
import { TONE_ICONS } from './Notice.jsx';
import { Sheet } from './Sheet.jsx';
import { Text } from './Text.jsx';

const ABOVE_BOTTOM_BAR = 88;

/** Long enough for a slow reader. */
const readingTime = (text) => 3 * SECOND + text.length * 80;

function Toast({ toast }) {
  const { text, tone, action } = toast;
  const hide = () => useFeedback.setState({ toast: null });
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hide, readingTime(toast.text));
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    hide();
    action.onPress();
  }
  return (
    <View style={[styles.toastArea, !action && styles.untouchable]}>
      <Row role="status" style={[styles.toast, tone === 'danger' && styles.danger]}>
        <Icon name={TONE_ICONS[tone]} color="white" />
        <Text color="white">{text}</Text>
        {action && <Button compact kind="secondary" label={action.label} onPress={act} />}
      </Row>
    </View>
  );
}

function Question({ question }) {
  const { title, message, options, cancelLabel, answer } = question;
  const [closing, setClosing] = useState(null);

  function finish(value) {
    useFeedback.setState({ question: null });
    answer(value);
  }
  // iOS shows no camera or second sheet until this one has left the screen.
  const pick = Platform.OS === 'ios' ? (value) => setClosing({ question, value }) : finish;
  const [only] = options.length === 1 && cancelLabel ? options : [];

  return (
    <Sheet
      visible={closing?.question !== question}
      title={title}
      onClose={() => pick(null)}
      onDismiss={() => closing && finish(closing.value)}
    >
      {message ? <Text color="body">{message}</Text> : null}
      {only ? (
        <>
          <Button
            kind={only.danger ? 'danger' : 'primary'}
            icon={only.icon}
            label={only.label}
            onPress={() => pick(only.value)}
          />
          <Button kind="neutral" label={cancelLabel} onPress={() => pick(null)} />
        </>
      ) : (
        options.map(({ value, label, hint, icon, danger }) => (
          <LinkRow
            key={label}
            icon={icon}
            title={label}
            hint={hint}
            tone={danger ? 'danger' : 'good'}
            after={false}
            onPress={() => pick(value)}
          />
        ))
      )}
    </Sheet>
  );
}

/** Draws what stores/feedback.js asks for. */
export function FeedbackHost() {
  const { toast, question } = useFeedback();
  return (
    <>
      {toast && <Toast toast={toast} />}
      {question && <Question question={question} />}
    </>
  );
}

const styles = StyleSheet.create({
  toastArea: {
    position: 'absolute',
    bottom: ABOVE_BOTTOM_BAR,
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    width: MAX_APP_WIDTH,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.forest,
    ...shadows.floating,
  },
  danger: { backgroundColor: colors.danger },
  untouchable: { pointerEvents: 'none' },
});
