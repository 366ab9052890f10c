import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon, Row } from '../../components/index.js';
import { colors, radius } from '../../constants/theme.js';
import { useAction } from '../../hooks/useAction.js';
import { useLatest } from '../../hooks/useLatest.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { compressPhoto, pickPhotos } from '../../services/device/photos.js';
import { uploadFile } from '../../services/session/uploads.js';
import { Action, IconAction } from './Action.jsx';
import { Labelled } from './Controls.jsx';

export function Thumbnail({ url, icon = 'image-outline', size = 36 }) {
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {url ? (
        <Image source={url} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={icon} size={size / 2} color="secondary" />
      )}
    </View>
  );
}

/**
 * A form's list of picture addresses. A picture is shrunk to one of PHOTO_SIZES and uploaded as it is
 * picked. `withThumbnails` also hands `onChange` a small copy of each new picture, by its address.
 */
export function PicturesField({ label, max, size = 'full', withThumbnails, value: urls, onChange, error }) {
  const t = useT();
  const session = useSession();
  const latestUrls = useLatest(urls);
  const upload = async (asset, wanted) => uploadFile(session, await compressPhoto(asset, wanted), 'photo');
  const adding = useAction(async () => {
    const picked = (await pickPhotos('gallery', max)).slice(0, max - urls.length);
    const added = {};
    for (const asset of picked)
      added[await upload(asset, size)] = withThumbnails && (await upload(asset, 'thumbnail'));
    if (picked.length > 0) onChange([...latestUrls.current, ...Object.keys(added)], added);
  });
  return (
    <Labelled label={label} error={adding.error ? t.error(adding.error) : error}>
      <Row wrap>
        {urls.map((url, index) => (
          <Row key={url} gap="none">
            <Thumbnail url={url} size={64} />
            <IconAction
              icon="trash-outline"
              label={`${t('common.remove')}: ${index + 1}`}
              onPress={() => onChange(urls.filter((other) => other !== url))}
            />
          </Row>
        ))}
        {urls.length < max && (
          <Action icon="image-outline" label={t('common.addPhoto')} busy={adding.busy} onPress={adding.run} />
        )}
      </Row>
    </Labelled>
  );
}

/** The same for a field that holds one small picture, or empty text. */
export function ThumbnailField({ value, onChange, error }) {
  const t = useT();
  return (
    <PicturesField
      label={t('console.pictures')}
      max={1}
      size="thumbnail"
      value={value ? [value] : []}
      onChange={([url = '']) => onChange(url)}
      error={error}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.chip,
    backgroundColor: colors.hairline,
  },
});
