import { useState } from 'react';

/** The ticked ones among `rows`. A row that leaves the screen loses its tick. */
export function useSelection(rows) {
  const [ids, setIds] = useState([]);
  const has = ({ id }) => ids.includes(id);
  const ticked = rows.filter(has);
  if (ticked.length < ids.length) setIds(ticked.map(({ id }) => id));
  return {
    rows: ticked,
    has,
    set: (row, on) => setIds(on ? [...ids, row.id] : ids.filter((id) => id !== row.id)),
    setAll: (on) => setIds(on ? rows.map(({ id }) => id) : []),
  };
}
