import { findLanguage } from '@haatbaat/domain/languages.js';
import { useNavigation } from '@react-navigation/native';
import { Artwork } from '../../components/Artwork.jsx';
import { Card, Icon, PictureRow, Text } from '../../components/index.js';
import { PlayButton } from '../../components/PlayButton.jsx';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { mediaItem } from '../../services/media/resources.js';
import { factLine, KIND_LOOKS, lengthAndCost } from './kinds.js';
import { useTrack } from './useListening.js';

const factsOf = (t, item) => factLine(findLanguage(item.language).name, lengthAndCost(t, item));

function Summary({ item, children }) {
  const t = useT();
  return (
    <PictureRow
      picture={<Artwork url={item.thumbUrl} size={56} {...KIND_LOOKS[item.kind]} />}
      after={children}
    >
      <Text bold>{item.title}</Text>
      <Text variant="caption" color="secondary">
        {factsOf(t, item)}
      </Text>
    </PictureRow>
  );
}

function StationCard({ item }) {
  const t = useT();
  const { phase, toggle } = useTrack({ ...item, by: t('media.kinds.radio'), live: true });
  return (
    <Card>
      <Summary item={item}>
        <PlayButton phase={phase} of={item.title} onPress={toggle} />
      </Summary>
    </Card>
  );
}

export function MediaCard({ item }) {
  const t = useT();
  const { cache } = useSession();
  const navigation = useNavigation();
  if (item.kind === 'radio') return <StationCard item={item} />;

  const isShow = item.kind === 'podcast';
  function open() {
    if (isShow) return navigation.navigate('Podcast', { showId: item.id });
    // The next screen then needs no request of its own before it can play.
    cache.write(mediaItem(t.language, item.id).key, item);
    return navigation.navigate('Watch', { itemId: item.id });
  }
  return (
    <Card label={`${item.title}, ${factsOf(t, item)}`} onPress={open}>
      <Summary item={item}>
        {isShow ? (
          <Icon name="chevron-forward" size={20} color="secondary" />
        ) : (
          <Icon name="play-circle" size={56} color="green" />
        )}
      </Summary>
    </Card>
  );
}
