import { RING_TIME } from '@haatbaat/domain/calls/rules.js';
import { directId } from '@haatbaat/domain/chat/ids.js';
import { addresses } from '../../dev/environment.js';
import {
  CALL_PERMISSIONS,
  callScreen,
  callStats,
  connectCall,
  expectRising,
  hangUp,
  readyToCall,
  reportTwoG,
  setCallOptions,
} from '../support/calls.js';
import { button, expect, shown, test } from '../support/e2e.js';
import { makeFriends } from '../support/friends.js';
import { newDevice } from '../support/chat.js';
import { addMember } from '../support/members.js';

async function twoFriends({ newMember, backend }, permissionsOfSecond = CALL_PERMISSIONS) {
  const both = await Promise.all([
    newMember({}, CALL_PERMISSIONS),
    newMember({ name: 'Bala Patil' }, permissionsOfSecond),
  ]);
  await readyToCall(backend, both);
  return both;
}

const toggle = ({ page }, name) => page.getByRole('switch', { name, exact: true }).click();
const liveDevices = ({ page }) =>
  page.evaluate(() =>
    window.callTap.tracks.filter(({ readyState }) => readyState === 'live').map(({ kind }) => kind),
  );
const remoteDescription = ({ page }) =>
  page.evaluate(() => window.callTap.connections.at(-1).remoteDescription.sdp);
const callsOf = async ({ db }, { uid }) =>
  (await db.collection('calls').where('memberIds', 'array-contains', uid).get()).docs;

/** The sound energy of the next second and a half that the member hears. */
async function loudness({ page }) {
  const before = await callStats(page);
  await expect
    .poll(async () => (await callStats(page)).audioSeconds)
    .toBeGreaterThan(before.audioSeconds + 1.5);
  return (await callStats(page)).audioEnergy - before.audioEnergy;
}

/** Loopback never breaks, so the page is told of a link state. Without one, the real state shows again. */
const reportLink = ({ page }, state) =>
  page.evaluate((value) => {
    const connection = window.callTap.connections.at(-1);
    if (value) Object.defineProperty(connection, 'connectionState', { value, configurable: true });
    else delete connection.connectionState;
    connection.dispatchEvent(new Event('connectionstatechange'));
  }, state);

test('calls: a voice call is heard both ways, mutes, restarts ICE and retunes; others are declined, missed and returned', async ({
  newMember,
  backend,
}) => {
  const both = await twoFriends({ newMember, backend });
  const [asha, bala] = both;
  await connectCall(asha, bala);
  await expect(callScreen(bala)).toContainText('Asha More');
  await expectRising(both, 'audioBytes', 'audioEnergy');

  await toggle(asha, 'Mute');
  await expect(callScreen(bala)).toContainText('Their microphone is off');
  await expect.poll(() => loudness(bala)).toBeLessThan(0.0001);
  await toggle(asha, 'Mute');

  const { iceName } = await callStats(asha.page);
  await reportLink(bala, 'disconnected');
  await expect(callScreen(bala)).toContainText('Reconnecting');
  await expect.poll(async () => (await callStats(asha.page)).iceName).not.toBe(iceName);
  await reportLink(bala, null);
  await bala.page.evaluate(reportTwoG);
  for (const member of both)
    await expect.poll(() => remoteDescription(member)).toContain('maxaveragebitrate=8000');
  await expect.poll(() => loudness(bala)).toBeGreaterThan(0.001);

  await button(asha.page, 'Use the app during the call').click();
  await button(asha.page, 'Back to the call').click();
  await hangUp(asha, bala);
  for (const member of both) {
    expect(await liveDevices(member)).toEqual([]);
    await expect(member.page.getByRole('button', { name: /^Voice call, \d:\d\d/ })).toBeVisible();
  }
  const [call] = await callsOf(backend, asha);
  const stored = (await call.ref.collection('signals').get()).docs.map((signal) =>
    atob(signal.get('cipherText')),
  );
  expect(stored.length).toBeGreaterThan(1);
  expect(stored.join()).not.toMatch(/fingerprint|candidate/);

  await button(asha.page, 'Voice call').click();
  await button(bala.page, 'Decline').click();
  await expect(callScreen(asha)).toContainText('Declined');

  await asha.page.clock.install();
  await button(asha.page, 'Call again').click();
  await expect(callScreen(asha)).toContainText('Ringing');
  await expect(button(bala.page, 'Answer')).toBeVisible();
  await asha.page.clock.fastForward(RING_TIME);
  await expect(callScreen(asha)).toContainText('No answer');
  const missed = bala.page.getByRole('button', { name: 'Missed call, Call back' });
  await expect(missed).toHaveCount(1);

  await test.step('a call that is missed while the app is closed joins the saved ones', async () => {
    await bala.page.goto(addresses.devPageUrl);
    const times = { startedAt: Date.now() - RING_TIME, expiresAt: Date.now() };
    await call.ref.parent.add({ ...call.data(), ...times, state: 'missed' });
    await bala.page.goto(`/chat/${directId(asha.uid, bala.uid)}`);
    await expect(missed).toHaveCount(2);
  });
  await missed.first().click();
  await expect(button(asha.page, 'Answer')).toBeVisible();
});

test('calls: a video call is seen both ways, and on a narrow link goes on as voice', async ({
  newMember,
  backend,
}) => {
  const both = await twoFriends({ newMember, backend });
  const [asha, bala] = both;
  await button(bala.page, 'Back').click();
  await connectCall(asha, bala, 'video');
  await expectRising(both, 'audioBytes', 'frames');
  await toggle(asha, 'Camera');
  expect(await liveDevices(asha)).toEqual(['audio']);
  await expect(callScreen(bala).locator('video')).toHaveCount(1);
  await toggle(asha, 'Camera');
  await expect(callScreen(bala).locator('video')).toHaveCount(2);
  await expectRising([bala], 'frames');
  await hangUp(bala, asha);
  for (const member of both) expect(await liveDevices(member)).toEqual([]);

  await setCallOptions([asha], { videoKbps: 50 });
  await connectCall(asha, bala, 'video');
  for (const member of both) {
    await expect(callScreen(member)).toContainText('this call is voice only');
    expect(await liveDevices(member)).toEqual(['audio']);
  }
  await expectRising(both, 'audioBytes');
});

test('calls: with the microphone denied no call starts, with the camera denied it is voice, and a feature phone is not reachable', async ({
  newMember,
  backend,
}) => {
  const both = await twoFriends({ newMember, backend }, { permissions: ['camera'] });
  const [asha, bala] = both;
  await button(bala.page, 'Voice call').click();
  await expect(shown(bala.page, 'needs the microphone')).toBeVisible();
  await expect(button(bala.page, 'Open Settings')).toBeVisible();
  expect(await callsOf(backend, bala)).toEqual([]);
  await button(bala.page, 'Not now').click();

  await bala.page.context().clearPermissions();
  await bala.page.context().grantPermissions(['microphone']);
  await connectCall(bala, asha, 'video');
  await expect(callScreen(bala)).toContainText('they can only hear you');
  await expectRising(both, 'audioBytes');

  const { uid } = await addMember(backend, { name: 'Chitra Wagh' });
  await backend.db.doc(`profiles/${uid}`).update({ litePublicKey: newDevice(uid).publicKey });
  await makeFriends(backend, asha.uid, uid);
  // Opening the app anew in the middle of a call ends it for the other side.
  await asha.page.goto(`/chat/${directId(asha.uid, uid)}`);
  await expect(callScreen(bala)).toBeHidden();
  await button(asha.page, 'Not reachable for calls').click();
  await expect(callScreen(asha)).toContainText('do not have the app on a smartphone');
});
