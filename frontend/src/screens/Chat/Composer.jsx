import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, TextField } from '../../components/index.js';
import { VoiceRecorder } from '../../components/VoiceRecorder.jsx';
import { colors, space, TOUCH_TARGET } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { Quote } from './Quote.jsx';
import { useComposer } from './useComposer.js';

/** `ref.current.replyTo(message)` starts a reply. */
export function Composer({ ref, conversationId, onSent }) {
  const t = useT();
  const composer = useComposer(conversationId, onSent);
  const input = useRef(null);
  useImperativeHandle(ref, () => ({
    replyTo(message) {
      composer.setReply(message);
      input.current.focus();
    },
  }));

  function send() {
    composer.send();
    input.current.focus();
  }
  return (
    <View style={styles.composer}>
      {composer.replyTo && (
        <Row style={styles.reply}>
          <Quote grow quote={composer.replyTo} />
          <IconButton icon="close" label={t('chat.cancelReply')} onPress={composer.setReply} />
        </Row>
      )}
      <Row align="flex-end" style={styles.row}>
        <TextField
          hideLabel
          multiline
          ref={input}
          label={t('chat.types.text')}
          placeholder={t('chat.types.text')}
          readOnly={!composer.loaded}
          value={composer.text}
          onChange={composer.setText}
          after={
            <IconButton
              icon="attach"
              size={26}
              label={t('chat.attach')}
              onPress={composer.attach}
              style={styles.attach}
            />
          }
          style={styles.field}
          inputStyle={styles.input}
        />
        {composer.text.trim() ? (
          <IconButton filled icon="send" size={22} label={t('common.send')} onPress={send} />
        ) : (
          <VoiceRecorder onRecorded={composer.sendVoice} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.card },
  reply: { paddingHorizontal: space.sm, paddingTop: space.sm },
  row: { padding: space.sm },
  field: { flex: 1 },
  // A phone's box grows with its text by itself; `fieldSizing` has a browser's do the same.
  input: { minHeight: TOUCH_TARGET, maxHeight: 2.5 * TOUCH_TARGET, fieldSizing: 'content' },
  attach: { alignSelf: 'flex-end', marginRight: -space.md },
});
