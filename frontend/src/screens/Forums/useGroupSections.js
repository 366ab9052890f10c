import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

const SECTIONS = ['suggested', 'joined', 'others'];

function arrange(groups, crops) {
  function sectionOf({ joined, cropId }) {
    if (joined) return 'joined';
    return crops.includes(cropId) ? 'suggested' : 'others';
  }
  return SECTIONS.flatMap((section) =>
    groups.filter((group) => sectionOf(group) === section).map(({ id }) => ({ id, section })),
  );
}

/** The forums in order, each with its `section`. One that is joined or left stays under the finger until the next visit. */
export function useGroupSections(groups, crops) {
  const visit = [useIsFocused(), groups.length, ...crops].join();
  const [arranged, setArranged] = useState({ places: [] });
  if (arranged.visit !== visit) setArranged({ visit, places: arrange(groups, crops) });

  const byId = new Map(groups.map((group) => [group.id, group]));
  return arranged.places
    .filter(({ id }) => byId.has(id))
    .map(({ id, section }) => ({ ...byId.get(id), section }));
}
