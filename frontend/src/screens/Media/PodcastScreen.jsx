import { formatDayOf, formatDuration } from '@haatbaat/domain/dates.js';
import { Artwork } from '../../components/Artwork.jsx';
import {
  Card,
  EmptyState,
  PagedList,
  PictureRow,
  Pill,
  ProgressBar,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/index.js';
import { PlayButton } from '../../components/PlayButton.jsx';
import { usePaged } from '../../hooks/usePaged.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { episodeList } from '../../services/media/resources.js';
import { factLine, KIND_LOOKS, lengthAndCost } from './kinds.js';
import { useBookmark, useTrack } from './useListening.js';

function Heard({ id }) {
  const t = useT();
  const { position, duration, finished } = useBookmark(id) ?? {};
  if (finished) return <Pill tone="good" icon="checkmark" label={t('media.heard')} />;
  if (!position || !duration) return null;
  const left = t('media.left', { time: formatDuration(duration - position) });
  return (
    <Stack gap="xs">
      <ProgressBar label={left} fraction={position / duration} />
      <Text variant="caption" color="green">
        {left}
      </Text>
    </Stack>
  );
}

function EpisodeCard({ episode, show }) {
  const t = useT();
  const { now } = useSession();
  const id = `${show.id}/${episode.id}`;
  const { phase, toggle } = useTrack({ ...episode, id, by: show.title, thumbUrl: show.thumbUrl });
  return (
    <Card gap="sm">
      <Row gap="md">
        <Stack grow gap="none">
          <Text bold>{episode.title}</Text>
          <Text variant="caption" color="secondary">
            {factLine(formatDayOf(t, episode.publishedAt, now()), lengthAndCost(t, episode))}
          </Text>
        </Stack>
        <PlayButton phase={phase} of={episode.title} onPress={toggle} />
      </Row>
      <Heard id={id} />
    </Card>
  );
}

function About({ show }) {
  return (
    <PictureRow
      align="flex-start"
      picture={<Artwork url={show.thumbUrl} size={80} {...KIND_LOOKS.podcast} />}
    >
      <Text role="heading" variant="price">
        {show.title}
      </Text>
      <Text variant="caption" color="secondary">
        {show.description}
      </Text>
    </PictureRow>
  );
}

export function PodcastScreen({ route }) {
  const t = useT();
  const paged = usePaged(episodeList(t.language, route.params.showId));
  const show = paged.data?.show;
  return (
    <Screen scroll={false}>
      <PagedList
        paged={paged}
        header={show && <About show={show} />}
        renderItem={(episode) => <EpisodeCard episode={episode} show={show} />}
        empty={<EmptyState icon="mic-outline" title={t('media.none')} hint={t('media.noneHint')} />}
      />
    </Screen>
  );
}
