import { commentSchema } from '@haatbaat/domain/feed/schema.js';
import { Platform, StyleSheet } from 'react-native';
import { ErrorNotice, IconButton, Row, TextField } from '../../components/index.js';
import { TOUCH_TARGET } from '../../constants/theme.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useForm } from '../../hooks/useForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { addComment } from '../../services/feed/reactions.js';

function CommentForm({ postId, draft, inputRef, onSent }) {
  const t = useT();
  const session = useSession();
  const form = useForm({
    schema: commentSchema,
    initialValues: { text: '' },
    draft,
    async onSubmit({ text }) {
      await addComment(session, postId, text);
      form.reset();
      onSent();
    },
  });
  return (
    <>
      <ErrorNotice error={form.error} />
      <Row align="flex-start">
        <TextField
          hideLabel
          multiline
          ref={inputRef}
          label={t('feed.writeComment')}
          placeholder={t('feed.writeComment')}
          style={styles.field}
          inputStyle={styles.input}
          {...form.field('text')}
        />
        <IconButton
          filled
          icon="send"
          size={20}
          label={t('common.send')}
          onPress={form.submit}
          style={styles.send}
        />
      </Row>
    </>
  );
}

export function CommentBox(props) {
  const draft = useDraft(`comment/${props.postId}`);
  return draft.loaded && <CommentForm {...props} draft={draft} />;
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  // A phone's input grows with its text unasked.
  input: { minHeight: TOUCH_TARGET, maxHeight: 120, ...Platform.select({ web: { fieldSizing: 'content' } }) },
  send: { marginTop: 2 },
});
