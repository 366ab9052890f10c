import { triggers } from '@haatbaat/backend/triggers/index.js';
import { MINUTE } from '@haatbaat/domain/time.js';
import { addresses } from '../environment.js';

/** The emulator never fires a scheduled Function, so this fires those that run every few minutes. */
export function runSchedules() {
  const timers = Object.entries(triggers).flatMap(([name, { schedule }]) => {
    const minutes = /^every (\d+) minutes$/.exec(schedule)?.[1];
    const fire = () =>
      fetch(`${addresses.functionsUrl}/on-${name}-0`, { method: 'POST' }).catch(({ message }) =>
        console.error(`${name} did not run: ${message}`),
      );
    return minutes ? [setInterval(fire, minutes * MINUTE)] : [];
  });
  return () => timers.forEach(clearInterval);
}
