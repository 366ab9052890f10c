import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../components/index.js';
import { colors, space, TOUCH_TARGET } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';

function Action({ icon, label, count, color = 'body', ...props }) {
  const text = count > 0 ? `${label} ${count}` : label;
  return (
    <Touchable label={text} style={styles.action} {...props}>
      <Icon name={icon} size={20} color={color} />
      <Text bold variant="caption" color={color}>
        {text}
      </Text>
    </Touchable>
  );
}

export function PostActions({ post, onLike, onComment, onShare }) {
  const t = useT();
  const liked = Boolean(post.liked);
  return (
    <Row wrap gap="none" style={styles.bar}>
      <Action
        role="checkbox"
        aria-checked={liked}
        icon={liked ? 'heart' : 'heart-outline'}
        color={liked ? 'danger' : 'body'}
        label={t('feed.like')}
        count={post.likes}
        onPress={onLike}
      />
      <Action icon="chatbubble-outline" label={t('feed.comment')} count={post.comments} onPress={onComment} />
      <Action icon="arrow-redo-outline" label={t('feed.share')} onPress={onShare} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: -space.lg,
    marginBottom: -space.lg,
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  action: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 2,
  },
});
