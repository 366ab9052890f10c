import { StyleSheet } from 'react-native';
import { Badge, Card, Icon, IconButton, Row, Screen, screenContent, Text } from '../../components/index.js';
import { shadows, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { EmptyFeed } from './EmptyFeed.jsx';
import { PostList } from './PostList.jsx';
import { RefusedComment } from './RefusedComment.jsx';
import { useFeed } from './useFeed.js';
import { WritePrompt } from './WritePrompt.jsx';

const WRITE_BUTTON = 56;

function FriendsButton({ requests, onPress }) {
  const t = useT();
  const waiting = requests > 0 && `${t('friends.sections.received')}: ${requests}`;
  return (
    <Card
      gap="none"
      label={[t('friends.title'), waiting].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.friends}
    >
      <Icon name="person-add" color="green" />
      <Text bold variant="small" color="green" maxFontSizeMultiplier={1.3}>
        {t('friends.title')}
      </Text>
      <Badge count={requests} style={styles.requests} />
    </Card>
  );
}

export function FeedScreen({ navigation }) {
  const t = useT();
  const { posts, atTop, listProps } = useFeed();
  return (
    <Screen scroll={false}>
      <PostList
        {...listProps}
        posts={posts}
        contentContainerStyle={[screenContent, posts.items.length > 0 && styles.clearOfButton]}
        header={
          <>
            <Row align="stretch">
              <WritePrompt style={styles.prompt} />
              <FriendsButton requests={posts.data?.requests} onPress={() => navigation.navigate('Friends')} />
            </Row>
            <RefusedComment />
          </>
        }
        empty={<EmptyFeed />}
      />
      {!atTop && posts.items.length > 0 && (
        <IconButton
          filled
          icon="create"
          label={t('feed.write')}
          onPress={() => navigation.navigate('NewPost')}
          style={styles.write}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1 },
  friends: { minWidth: 72, alignItems: 'center', justifyContent: 'center', padding: space.sm },
  requests: { position: 'absolute', top: -space.xs, right: -space.xs },
  clearOfButton: { paddingBottom: WRITE_BUTTON + 2 * space.md },
  write: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: WRITE_BUTTON,
    height: WRITE_BUTTON,
    ...shadows.floating,
  },
});
