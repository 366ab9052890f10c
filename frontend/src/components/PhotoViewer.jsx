import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { ActivityIndicator, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../constants/theme.js';
import { useT } from '../i18n/language.js';
import { IconButton } from './Button.jsx';
import { Row } from './Layout.jsx';
import { Notice } from './Notice.jsx';
import { Text } from './Text.jsx';

const ZOOM = 2.5;

/** Draws its child at `scale` times its own size, to be dragged about from the middle. */
function Magnifier({ scale, children }) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [down, across] = [useRef(null), useRef(null)];
  return (
    <ScrollView
      ref={down}
      style={styles.fill}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      onContentSizeChange={(_, height) =>
        down.current?.scrollTo({ y: (height - frame.height) / 2, animated: false })
      }
    >
      <ScrollView
        horizontal
        ref={across}
        onContentSizeChange={(width) =>
          across.current?.scrollTo({ x: (width - frame.width) / 2, animated: false })
        }
      >
        <View style={{ width: frame.width * scale, height: frame.height * scale }}>{children}</View>
      </ScrollView>
    </ScrollView>
  );
}

function OpenViewer({ photos, first, error, onClose }) {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  const [{ index, zoomed }, setView] = useState({ index: first });
  const [outcomes, setOutcomes] = useState({});
  const { url, thumbUrl } = photos[index];
  const outcome = !url && error ? 'failed' : outcomes[url];
  const note = (result) => () => setOutcomes((known) => ({ ...known, [url]: result }));
  const position = t('feed.photoOf', { number: index + 1, total: photos.length });
  const stepButton = (step, icon, label) =>
    photos.length > 1 && (
      <IconButton
        filled
        icon={icon}
        label={label}
        disabled={!photos[index + step]}
        onPress={() => setView({ index: index + step })}
      />
    );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={position}
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.bar}>
          <IconButton icon="close" color="white" label={t('common.close')} onPress={onClose} />
          <Text bold color="white" aria-live="polite" style={styles.fill}>
            {position}
          </Text>
          {!outcome && <ActivityIndicator aria-label={t('common.loading')} color={colors.white} />}
        </Row>
        <Magnifier scale={zoomed ? ZOOM : 1}>
          <Image
            key={index}
            source={outcome === 'failed' ? thumbUrl : url}
            placeholder={thumbUrl && { uri: thumbUrl }}
            contentFit="contain"
            placeholderContentFit="contain"
            allowDownscaling={false}
            accessibilityLabel={position}
            onLoad={outcome ? undefined : note('loaded')}
            onError={note('failed')}
            style={styles.fill}
          />
        </Magnifier>
        {outcome === 'failed' && <Notice tone="warn" text={t('feed.photoFailed')} style={styles.notice} />}
        <Row gap="xl" style={[styles.bar, styles.controls]}>
          {stepButton(-1, 'chevron-back', t('feed.previousPhoto'))}
          <IconButton
            filled
            icon={zoomed ? 'contract' : 'expand'}
            label={t(zoomed ? 'feed.zoomOut' : 'feed.zoomIn')}
            onPress={() => setView({ index, zoomed: !zoomed })}
          />
          {stepButton(1, 'chevron-forward', t('feed.nextPhoto'))}
        </Row>
      </View>
    </Modal>
  );
}

/**
 * `{ url, thumbUrl? }` photos on the whole screen, from `index`; a null `index` closes it. A
 * thumbnail shows until its photo has come. Pass `error` if a `url` could not be learnt.
 */
export function PhotoViewer({ index, ...props }) {
  return index === null ? null : <OpenViewer first={index} {...props} />;
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.black },
  fill: { flex: 1 },
  bar: { padding: space.sm, paddingRight: space.lg },
  controls: { justifyContent: 'center', padding: space.lg },
  notice: { marginHorizontal: space.lg },
});
