import { StyleSheet } from 'react-native';
import { Button, ErrorNotice, Loading, Row, Screen, TextField } from '../../components/index.js';
import { VoiceRecorder } from '../../components/VoiceRecorder.jsx';
import { useDraft } from '../../hooks/useDraft.js';
import { useT } from '../../i18n/language.js';
import { AttachedPhoto, AttachedVoice } from './Attachments.jsx';
import { CropChoice } from './CropChoice.jsx';
import { ProblemChoice } from './ProblemChoice.jsx';
import { SimilarQuestions, SimilarQuestionsLink } from './SimilarQuestions.jsx';
import { useAskForm } from './useAskForm.js';

function AskForm(props) {
  const t = useT();
  const form = useAskForm(props);
  const { values, change, attachments, similar, isTyped } = form;

  const footer = (
    <>
      <ErrorNotice error={form.error} />
      {!isTyped && <SimilarQuestionsLink questions={similar} />}
      <Row wrap>
        {!values.photo && (
          <Button
            kind="secondary"
            icon="camera"
            label={t('forums.photo')}
            spokenLabel={t('common.addPhoto')}
            onPress={attachments.pickPhoto}
          />
        )}
        <Button
          icon="send"
          label={t('common.send')}
          busy={form.busy || attachments.busy}
          onPress={form.submit}
          style={styles.send}
        />
      </Row>
    </>
  );
  return (
    <Screen footer={footer}>
      <CropChoice value={values.cropTag} onChange={(cropTag) => change({ cropTag })} />
      <ProblemChoice value={values.problem} onChange={(problem) => change({ problem })} />
      {values.voice ? (
        <AttachedVoice voice={values.voice} onRemove={attachments.removeVoice} />
      ) : (
        <VoiceRecorder large label={t('forums.speak')} onRecorded={attachments.addVoice} />
      )}
      {values.photo && <AttachedPhoto photo={values.photo} onRemove={attachments.removePhoto} />}
      <TextField
        label={t('forums.titleLabel')}
        icon="create-outline"
        hint={t('forums.titleHint')}
        {...form.field('title')}
      />
      {isTyped && <SimilarQuestions questions={similar} />}
      <TextField
        multiline
        label={t('forums.bodyLabel')}
        icon="document-text-outline"
        hint={t('forums.bodyHint')}
        {...form.field('body')}
        onChange={(body) => change({ body })}
      />
    </Screen>
  );
}

/** From a forum, `params` has its `groupId` and its `cropTag`. */
export function AskScreen({ route }) {
  const draftName = `question/${route.params?.groupId ?? 'any'}`;
  const draft = useDraft(draftName);
  return draft.loaded ? (
    <AskForm key={draftName} {...route.params} draft={draft} draftName={draftName} />
  ) : (
    <Loading />
  );
}

const styles = StyleSheet.create({
  send: { flexGrow: 1 },
});
