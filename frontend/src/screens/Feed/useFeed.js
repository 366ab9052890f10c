import { SECOND } from '@haatbaat/domain/time.js';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useT } from '../../i18n/language.js';
import { feedPage } from '../../services/feed/resources.js';
import { usePostList } from './usePostList.js';

const FRESH_FOR = 30 * SECOND;
const NEAR_TOP = 120;

/** The feed does not refresh by itself while the member is reading further down, where it would jump. */
export function useFeed() {
  const t = useT();
  const navigation = useNavigation();
  const list = useRef(null);
  const [atTop, setAtTop] = useState(true);
  const posts = usePostList({ ...feedPage(t.language), freshFor: atTop ? FRESH_FOR : Infinity }, () => true);

  useScrollToTop(list);
  const { refresh } = posts;
  useEffect(
    () => navigation.addListener('tabPress', () => (atTop || navigation.isFocused()) && refresh()),
    [navigation, atTop, refresh],
  );

  const onScroll = ({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y < NEAR_TOP);
  return { posts, atTop, listProps: { ref: list, onScroll } };
}
