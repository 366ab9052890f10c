import { useNavigation } from '@react-navigation/native';
import { Artwork } from '../../components/Artwork.jsx';
import { Card, EmptyState, PagedList, PictureRow, Text } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { useDateline, useNews } from './useNews.js';

function NewsCard({ news }) {
  const navigation = useNavigation();
  const dateline = useDateline(news);
  const local = news.stateIds.length > 0;
  return (
    <Card
      label={`${news.title}, ${dateline}`}
      onPress={() => navigation.navigate('Article', { newsId: news.id })}
    >
      <PictureRow
        align="flex-start"
        gap="xs"
        picture={
          <Artwork
            url={news.thumbUrl}
            icon={local ? 'location' : 'newspaper'}
            tone={local ? 'warn' : 'info'}
            size={56}
          />
        }
      >
        <Text bold>{news.title}</Text>
        <Text variant="caption" color="secondary">
          {dateline}
        </Text>
      </PictureRow>
    </Card>
  );
}

export function NewsList() {
  const t = useT();
  return (
    <PagedList
      paged={useNews()}
      renderItem={(news) => <NewsCard news={news} />}
      empty={<EmptyState icon="newspaper-outline" title={t('news.empty')} hint={t('news.emptyHint')} />}
    />
  );
}
