import { findLanguage } from '@haatbaat/domain/languages.js';
import { isLive } from '@haatbaat/domain/media/catalogue.js';
import { Card, Gone, Notice, Pill, Row, SavedView, Screen, Text } from '../../components/index.js';
import { VideoPlayer } from '../../components/VideoPlayer.jsx';
import { useLightMode } from '../../hooks/useNetwork.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useT } from '../../i18n/language.js';
import { mediaItem } from '../../services/media/resources.js';
import { dataCost } from './kinds.js';

function Programme({ item, light }) {
  const t = useT();
  const live = isLive(item.kind);
  const cost = dataCost(t, item);
  return (
    <>
      <VideoPlayer
        autoPlay
        key={item.streamUrl}
        uri={item.streamUrl}
        live={live}
        title={item.title}
        posterUrl={light ? null : item.thumbUrl}
        durationSec={item.durationSec}
      />
      <Card gap="sm">
        <Text role="heading" variant="heading">
          {item.title}
        </Text>
        <Row wrap>
          {live && <Pill dot tone="danger" label={t('media.live')} />}
          <Pill icon="language" label={findLanguage(item.language).name} />
          {cost && <Pill icon="cellular" label={cost} />}
        </Row>
        {item.description && <Text color="body">{item.description}</Text>}
      </Card>
      {light && <Notice icon="leaf" text={t('media.tapToPlay')} />}
    </>
  );
}

export function WatchScreen({ route }) {
  const light = useLightMode();
  const saved = useSaved(mediaItem(useT().language, route.params.itemId));
  return (
    <Screen>
      <SavedView saved={saved}>
        {(item) => (item.streamUrl ? <Programme item={item} light={light} /> : <Gone />)}
      </SavedView>
    </Screen>
  );
}
