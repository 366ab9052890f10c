import {
  CALL_PERMISSIONS,
  callStats,
  connectCall,
  expectRising,
  hangUp,
  readyToCall,
} from '../support/calls.js';
import { expect, test } from '../support/e2e.js';

test('calls: with no direct path, a video call passes through coturn on our credentials', async ({
  newMember,
  backend,
}) => {
  const both = await Promise.all([newMember({}, CALL_PERMISSIONS), newMember({}, CALL_PERMISSIONS)]);
  await readyToCall(backend, both, { relayOnly: true });
  await connectCall(...both, 'video');
  await expectRising(both, 'audioBytes', 'frames');
  for (const { page } of both) {
    await expect
      .poll(async () => (await callStats(page)).route)
      .toEqual({ candidateType: 'relay', address: '127.0.0.1' });
  }
  await hangUp(...both);
});
