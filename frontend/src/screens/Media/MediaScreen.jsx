import { findLanguage, LANGUAGES } from '@haatbaat/domain/languages.js';
import { MEDIA_KINDS } from '@haatbaat/domain/media/catalogue.js';
import { useState } from 'react';
import { ChipRow, EmptyState, PagedList, Screen, SectionTabs } from '../../components/index.js';
import { usePaged } from '../../hooks/usePaged.js';
import { useT } from '../../i18n/language.js';
import { mediaList } from '../../services/media/resources.js';
import { KIND_LOOKS } from './kinds.js';
import { MediaCard } from './MediaCard.jsx';

const EVERY_LANGUAGE = null;

const chipOf = ({ code, name }) => ({ value: code, label: name });

const languageChips = (t) => [
  chipOf(findLanguage(t.language)),
  { value: EVERY_LANGUAGE, label: t('media.allLanguages'), icon: 'language' },
  ...LANGUAGES.filter(({ code }) => code !== t.language).map(chipOf),
];

export function MediaScreen() {
  const t = useT();
  const [kind, setKind] = useState(MEDIA_KINDS[0]);
  const [spoken = t.language, setSpoken] = useState();
  const paged = usePaged(mediaList(t.language, kind, spoken));

  const kinds = MEDIA_KINDS.map((value) => ({
    value,
    label: t(`media.kinds.${value}`),
    icon: KIND_LOOKS[value].icon,
  }));
  const widen = {
    label: t('media.allLanguages'),
    icon: 'language',
    kind: 'secondary',
    onPress: () => setSpoken(EVERY_LANGUAGE),
  };
  return (
    <Screen scroll={false}>
      <SectionTabs options={kinds} value={kind} onChange={setKind} />
      <PagedList
        paged={paged}
        renderItem={(item) => <MediaCard item={item} />}
        header={
          <ChipRow
            label={t('media.language')}
            options={languageChips(t)}
            value={spoken}
            onChange={setSpoken}
          />
        }
        empty={
          <EmptyState
            icon={`${KIND_LOOKS[kind].icon}-outline`}
            title={t(spoken ? 'media.noneInLanguage' : 'media.none')}
            hint={!spoken && t('media.noneHint')}
            action={spoken && widen}
          />
        }
      />
    </Screen>
  );
}
