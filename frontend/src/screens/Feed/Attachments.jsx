import { MAX_POST_PHOTOS } from '@haatbaat/domain/feed/schema.js';
import { StyleSheet, View } from 'react-native';
import { Button, ErrorNotice, Icon, Row, Stack, Text, Touchable } from '../../components/index.js';
import { colors, radius, space, TOUCH_TARGET } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { KeptVideo } from './KeptVideo.jsx';
import { Thumbnail } from './PhotoGrid.jsx';

function PickedPhoto({ photo, number, onRemove }) {
  const t = useT();
  return (
    <View style={styles.photo}>
      <Thumbnail file={photo.thumbnail} />
      <Touchable label={t('feed.removePhoto', { number })} onPress={onRemove} style={styles.remove}>
        <View style={styles.cross}>
          <Icon name="close" size={18} color="white" />
        </View>
      </Touchable>
    </View>
  );
}

/** The photos or the video of a post that is being written. `post` is a useNewPost result. */
export function Attachments({ post }) {
  const t = useT();
  const { photoPicker, videoPicker } = post;
  const { photos, video } = post.form.values;
  return (
    <Stack gap="sm">
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo, index) => (
            <PickedPhoto
              key={photo.keptAs}
              photo={photo}
              number={index + 1}
              onRemove={() => post.removePhoto(photo)}
            />
          ))}
        </Row>
      )}
      {video ? (
        <>
          <KeptVideo video={video} />
          <Button
            compact
            kind="danger"
            icon="trash-outline"
            label={t('feed.removeVideo')}
            onPress={post.removeVideo}
          />
        </>
      ) : (
        <>
          <ErrorNotice error={photoPicker.error} />
          {photos.length === 0 && <ErrorNotice error={videoPicker.error} />}
          <Row wrap>
            <Button
              kind="secondary"
              icon="camera"
              label={t('feed.photo')}
              busy={photoPicker.busy}
              disabled={!post.canAddPhoto}
              onPress={photoPicker.pick}
              style={styles.add}
            />
            <Button
              kind="secondary"
              icon="videocam"
              label={t('feed.video')}
              busy={videoPicker.busy}
              disabled={!post.canAddVideo}
              onPress={videoPicker.run}
              style={styles.add}
            />
          </Row>
          <Text variant="caption" color="secondary">
            {t('feed.mediaHint', { max: MAX_POST_PHOTOS })}
          </Text>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  add: { flexGrow: 1 },
  photo: { width: 76, height: 76, overflow: 'hidden', borderRadius: radius.control },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  cross: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.text },
});
