import { unitOf } from '@haatbaat/domain/prices/units.js';
import { indianDay } from '@haatbaat/domain/time.js';
import { useMemo } from 'react';
import { useMember } from '../../hooks/useMember.js';
import { useNow } from '../../hooks/useNow.js';

/** What every price is shown against: the member's `unit`, and `today`. */
export function useView() {
  const unit = unitOf(useMember().preferences);
  const today = indianDay(useNow());
  return useMemo(() => ({ unit, today }), [unit, today]);
}
