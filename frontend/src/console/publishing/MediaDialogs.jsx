import { inAnyLanguage } from '@haatbaat/domain/languages.js';
import { isLive } from '@haatbaat/domain/media/catalogue.js';
import { episodeSchema, mediaItemSchema } from '@haatbaat/domain/media/schema.js';
import { Stack, Text } from '../../components/index.js';
import { VideoPlayer } from '../../components/VideoPlayer.jsx';
import { useT } from '../../i18n/language.js';
import { useNewId } from '../hooks/useNewId.js';
import { useSendForm } from '../hooks/useSendForm.js';
import {
  Action,
  Dialog,
  Fields,
  FormDialog,
  Input,
  LanguageFields,
  Select,
  ThumbnailField,
} from '../kit/index.js';
import { LANGUAGE_OPTIONS } from '../kit/options.js';

/** The members' own player, which also plays sound alone. */
function TestPlayer({ item: { streamUrl, thumbUrl, kind } }) {
  const t = useT();
  return (
    <VideoPlayer
      key={streamUrl}
      uri={streamUrl}
      posterUrl={thumbUrl}
      live={isLive(kind)}
      title={t('console.publishing.testPlay')}
    />
  );
}

export function TestPlayDialog({ item, onClose }) {
  const t = useT();
  return (
    <Dialog
      title={inAnyLanguage(item.title, t.language)}
      width={640}
      buttons={<Action label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <TestPlayer item={item} />
      <Text variant="small" color="secondary">
        {item.streamUrl}
      </Text>
    </Dialog>
  );
}

function StreamFields({ form }) {
  const t = useT();
  return (
    <Fields>
      <Stack>
        <Input type="url" label={t('console.publishing.stream')} {...form.field('streamUrl')} />
        <Fields>
          <Input
            label={t('console.publishing.kbps')}
            hint={t('console.publishing.kbpsHint')}
            {...form.field('kbps')}
          />
          {!isLive(form.values.kind) && (
            <Input label={t('console.publishing.seconds')} {...form.field('durationSec')} />
          )}
        </Fields>
      </Stack>
      <Stack>{form.values.streamUrl ? <TestPlayer item={form.values} /> : null}</Stack>
    </Fields>
  );
}

export function MediaDialog({ kind, item, onClose }) {
  const t = useT();
  const form = useSendForm('saveMedia', {
    schema: mediaItemSchema,
    initialValues: { id: useNewId(), kind, ...item },
    onDone: onClose,
  });
  const texts = [
    { name: 'title', label: t('console.publishing.title') },
    { name: 'description', label: t('console.description'), rows: 2 },
  ];
  return (
    <FormDialog title={t(`media.kinds.${kind}`)} width={820} form={form} onClose={onClose}>
      <LanguageFields form={form} fields={texts} />
      <Fields>
        <Select label={t('console.language')} options={LANGUAGE_OPTIONS} {...form.field('language')} />
        <ThumbnailField {...form.field('thumbUrl')} />
      </Fields>
      {kind !== 'podcast' && <StreamFields form={form} />}
    </FormDialog>
  );
}

export function EpisodeDialog({ showId, episode, onClose }) {
  const t = useT();
  const form = useSendForm('saveEpisode', {
    schema: episodeSchema,
    initialValues: { id: useNewId(), showId, ...episode },
    onDone: onClose,
  });
  return (
    <FormDialog title={t('console.actions.saveEpisode')} width={820} form={form} onClose={onClose}>
      <LanguageFields form={form} fields={[{ name: 'title', label: t('console.publishing.title') }]} />
      <StreamFields form={form} />
    </FormDialog>
  );
}
