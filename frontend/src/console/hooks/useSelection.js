import { useState } from 'react';

/** The ticked ones among `rows`. A row that has left the screen is never acted on. */
export function useSelection(rows) {
  const [ids, setIds] = useState([]);
  const has = ({ id }) => ids.includes(id);
  return {
    rows: rows.filter(has),
    has,
    set: (row, ticked) => setIds(ticked ? [...ids, row.id] : ids.filter((id) => id !== row.id)),
    setAll: (ticked) => setIds(ticked ? rows.map(({ id }) => id) : []),
  };
}
