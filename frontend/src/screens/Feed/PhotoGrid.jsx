import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../components/index.js';
import { colors, radius } from '../../constants/theme.js';
import { useKeptUri } from '../../hooks/useKeptUri.js';
import { useLoadable } from '../../hooks/useLoadable.js';
import { useT } from '../../i18n/language.js';

const GAP = 3;

/** For one to four photos: which stand in each row, and the shape of that row. */
const LAYOUTS = [
  [{ indexes: [0], aspectRatio: 3 / 2 }],
  [{ indexes: [0, 1], aspectRatio: 2 }],
  [{ indexes: [0, 1, 2], aspectRatio: 2.4 }],
  [
    { indexes: [0, 1], aspectRatio: 2.8 },
    { indexes: [2, 3], aspectRatio: 2.8 },
  ],
];

/** Fills its parent with a thumbnail: a `url`, or a kept `file` that is not yet sent. */
export function Thumbnail({ url, file }) {
  const keptUri = useKeptUri(file);
  const loadable = useLoadable();
  return (
    <View style={styles.thumbnail}>
      <Icon name="image-outline" size={28} color="secondary" />
      <Image source={loadable(url) ?? keptUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** `thumbs` are Thumbnail's props. */
export function PhotoGrid({ thumbs, onOpen }) {
  const t = useT();
  return (
    <View style={styles.grid}>
      {LAYOUTS[thumbs.length - 1].map(({ indexes, aspectRatio }) => (
        <View key={indexes[0]} style={[styles.row, { aspectRatio }]}>
          {indexes.map((index) => (
            <Touchable
              key={index}
              label={t('feed.photoOf', { number: index + 1, total: thumbs.length })}
              disabled={!onOpen}
              onPress={() => onOpen(index)}
              style={styles.cell}
            >
              <Thumbnail {...thumbs[index]} />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP, overflow: 'hidden', borderRadius: radius.control },
  row: { width: '100%', flexDirection: 'row', gap: GAP },
  cell: { flex: 1 },
  thumbnail: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.hairline },
});
