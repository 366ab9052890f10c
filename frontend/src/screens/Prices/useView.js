import { unitOf } from '@haatbaat/domain/prices/units.js';
import { useMemo } from 'react';
import { useMember } from '../../hooks/useMember.js';
import { useToday } from '../../hooks/useNow.js';

/** What every price is shown against: the member's `unit`, and `today`. */
export function useView() {
  const unit = unitOf(useMember().preferences);
  const today = useToday();
  return useMemo(() => ({ unit, today }), [unit, today]);
}
