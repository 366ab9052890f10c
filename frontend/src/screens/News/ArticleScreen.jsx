import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import {
  Card,
  ErrorNotice,
  IconButton,
  Loading,
  Notice,
  Row,
  SavedView,
  Screen,
  Text,
} from '../../components/index.js';
import { ListenButton } from '../../components/ListenButton.jsx';
import { colors, radius } from '../../constants/theme.js';
import { useLightMode } from '../../hooks/useNetwork.js';
import { useT } from '../../i18n/language.js';
import { shareText } from '../../services/device/share';
import { toastError } from '../../stores/feedback.js';
import { useArticle, useDateline } from './useNews.js';

function Photo({ url }) {
  return useLightMode() ? null : <Image source={url} accessibilityLabel="" style={styles.photo} />;
}

function Article({ article, error, onRetry }) {
  const t = useT();
  const dateline = useDateline(article);
  const retry = { label: t('common.retry'), icon: 'refresh', onPress: onRetry };
  return (
    <>
      {article.language !== t.language && <Notice icon="language" text={t('news.notTranslated')} />}
      <Card>
        {article.thumbUrl ? <Photo url={article.thumbUrl} /> : null}
        <Text variant="caption" color="secondary">
          {dateline}
        </Text>
        <Text role="heading" variant="price">
          {article.title}
        </Text>
        {article.body.split(/\n+/).map((paragraph, index) => (
          <Text key={index} selectable color="body">
            {paragraph}
          </Text>
        ))}
        {article.partial &&
          (error ? <ErrorNotice error={{ code: 'news/only-start' }} action={retry} /> : <Loading />)}
        {article.source ? (
          <Text variant="caption" color="secondary">
            {t('news.source', { source: article.source })}
          </Text>
        ) : null}
      </Card>
    </>
  );
}

export function ArticleScreen({ route }) {
  const t = useT();
  const saved = useArticle(route.params.newsId);
  const text = saved.data && `${saved.data.title}\n\n${saved.data.body}`;
  const footer = text && (
    <Row>
      <ListenButton
        text={text}
        language={saved.data.language}
        kind="primary"
        compact={false}
        style={styles.listen}
      />
      <IconButton
        icon="share-social"
        color="green"
        label={t('common.share')}
        onPress={() => shareText(text).catch(toastError)}
      />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <SavedView saved={saved}>
        {(article) => <Article article={article} error={saved.error} onRetry={saved.refresh} />}
      </SavedView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9, borderRadius: radius.control, backgroundColor: colors.hairline },
  listen: { flex: 1 },
});
