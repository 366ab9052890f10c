import { findGroups } from '@haatbaat/domain/forums/groups.js';
import { TITLE_LENGTH } from '@haatbaat/domain/forums/writing.js';
import { useState } from 'react';
import {
  Heading,
  List,
  SavedView,
  Screen,
  SearchBox,
  Stack,
  UpdatedLabel,
  usePullToRefresh,
} from '../../components/index.js';
import { useGroups } from '../../hooks/useGroups.js';
import { useMember } from '../../hooks/useMember.js';
import { useT } from '../../i18n/language.js';
import { FoundQuestions } from './FoundQuestions.jsx';
import { GroupRow } from './GroupRow.jsx';
import { Shortcuts } from './Shortcuts.jsx';
import { useGroupSections } from './useGroupSections.js';

const SECTION_ICONS = { suggested: 'leaf', joined: 'people', others: 'compass', found: 'people' };
const MAX_FOUND_GROUPS = 3;

export function ForumsScreen({ navigation }) {
  const t = useT();
  const { profile } = useMember();
  const directory = useGroups();
  const inSections = useGroupSections(directory.groups, profile.crops);
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const groups = query
    ? findGroups(directory.groups, query)
        .slice(0, MAX_FOUND_GROUPS)
        .map((group) => ({ ...group, section: 'found' }))
    : inSections;

  const renderGroup = ({ item: group, index }) => (
    <Stack>
      {group.section !== groups[index - 1]?.section && (
        <Heading icon={SECTION_ICONS[group.section]} text={t(`forums.sections.${group.section}`)} />
      )}
      <GroupRow group={group} onPress={() => navigation.navigate('Group', { groupId: group.id })} />
    </Stack>
  );
  return (
    <Screen scroll={false}>
      <List
        data={groups}
        renderItem={renderGroup}
        maxToRenderPerBatch={1}
        refreshControl={usePullToRefresh(directory.refresh)}
        ListHeaderComponent={
          <Stack>
            <SearchBox
              label={t('forums.search')}
              maxLength={TITLE_LENGTH.max}
              value={typed}
              onChange={setTyped}
            />
            {!query && <Shortcuts />}
            <UpdatedLabel onlyIfStale saved={directory} />
          </Stack>
        }
        ListEmptyComponent={query ? null : <SavedView saved={directory}>{() => null}</SavedView>}
        ListFooterComponent={query ? <FoundQuestions query={query} /> : null}
      />
    </Screen>
  );
}
