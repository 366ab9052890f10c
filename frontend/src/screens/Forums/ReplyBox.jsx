import { saysSomething } from '@haatbaat/domain/forums/writing.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  ErrorNotice,
  IconButton,
  IconDisc,
  Notice,
  Row,
  Text,
  TextField,
} from '../../components/index.js';
import { ProductSheet } from '../../components/ProductSheet.jsx';
import { VoiceRecorder } from '../../components/VoiceRecorder.jsx';
import { space, TOUCH_TARGET } from '../../constants/theme.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen.js';
import { useT } from '../../i18n/language.js';
import { Attached, AttachedPhoto, AttachedVoice } from './Attachments.jsx';
import { useReplyForm } from './useReplyForm.js';

function DraftAttachments({ form }) {
  const { photo, voice, product } = form.values;
  return (
    <>
      {voice && <AttachedVoice voice={voice} onRemove={form.attachments.removeVoice} />}
      {photo && <AttachedPhoto photo={photo} onRemove={form.attachments.removePhoto} />}
      {product && (
        <Attached name={product.name} onRemove={() => form.attachProduct(null)}>
          <IconDisc name="bag-handle" />
          <Text variant="caption" numberOfLines={2}>
            {product.name}
          </Text>
        </Attached>
      )}
    </>
  );
}

function ReplyForm({ label, sendLabel, mayAttachProduct, cropTag, otherActions, ...props }) {
  const t = useT();
  const form = useReplyForm(props);
  const [choosingProduct, setChoosingProduct] = useState(false);
  // With the keyboard up, a small screen has no room for the attachments.
  const typing = useKeyboardOpen();
  const { error: fault, ...body } = form.field('body');
  return (
    <>
      {fault ? <Notice tone="danger" text={fault} /> : <ErrorNotice error={form.error} />}
      {!typing && <DraftAttachments form={form} />}
      <Row gap="none" style={styles.inputs}>
        <IconButton
          icon="camera"
          color="green"
          label={t('common.addPhoto')}
          onPress={form.attachments.pickPhoto}
        />
        {mayAttachProduct && (
          <IconButton
            icon="bag-add"
            color="green"
            label={t('forums.attachProduct')}
            onPress={() => setChoosingProduct(true)}
          />
        )}
        <TextField
          hideLabel
          multiline
          rows={body.value ? 3 : 1}
          label={label}
          placeholder={label}
          style={styles.field}
          inputStyle={styles.input}
          {...body}
        />
        <VoiceRecorder disabled={Boolean(form.values.voice)} onRecorded={form.attachments.addVoice} />
      </Row>
      {(otherActions || saysSomething(form.values) || form.values.product) && (
        <Row wrap>
          {otherActions}
          <Button
            compact
            icon="send"
            label={sendLabel ?? t('common.send')}
            busy={form.busy}
            onPress={form.submit}
            style={styles.send}
          />
        </Row>
      )}
      {choosingProduct && (
        <ProductSheet
          title={t('forums.attachProduct')}
          crop={cropTag}
          onPick={form.attachProduct}
          onClose={() => setChoosingProduct(false)}
        />
      )}
    </>
  );
}

/** Takes an answer, or the asker's follow-up, in words, voice or a photo. `otherActions` stand beside Send. */
export function ReplyBox(props) {
  const draftName = `answer/${props.questionId}`;
  const draft = useDraft(draftName);
  return draft.loaded && <ReplyForm {...props} draft={draft} draftName={draftName} />;
}

const styles = StyleSheet.create({
  inputs: { marginLeft: -space.md },
  field: { flex: 1, marginRight: space.sm },
  input: { minHeight: TOUCH_TARGET, maxHeight: 120, fieldSizing: 'content' },
  send: { flexGrow: 1 },
});
