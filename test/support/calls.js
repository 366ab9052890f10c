// Calls between two browsers, for the journeys, the relay test and the benchmark.
import { directId } from '@haatbaat/domain/chat/ids.js';
import { expect } from '@playwright/test';
import { button } from './app.js';
import { makeFriends } from './friends.js';

export const CALL_PERMISSIONS = { permissions: ['microphone', 'camera'] };

const IP_AND_UDP_BYTES = 28;

/** Runs in the page. It notes connections and devices, and keeps every packet on loopback. */
function tapCalls(options) {
  const tap = (window.callTap = { connections: [], tracks: [], ...options });
  const isElsewhere = (line) => line.includes('candidate:') && line.split(' ')[4] !== '127.0.0.1';

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    tap.tracks.push(...stream.getTracks());
    return stream;
  };

  // A busy machine would be late with the speed sample, and pass for a slow link.
  const send = window.fetch;
  window.fetch = async (url, options) => (/\/api\/speed$/.test(url) ? new Response() : send(url, options));

  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy: tap.relayOnly ? 'relay' : 'all' });
      tap.connections.push(this);
    }
    async addIceCandidate(candidate) {
      if (!isElsewhere(candidate.candidate)) await super.addIceCandidate(candidate);
    }
    setRemoteDescription({ type, sdp }) {
      let edited = sdp
        .split('\r\n')
        .filter((line) => !isElsewhere(line))
        .join('\r\n');
      if (tap.videoKbps) edited = edited.replace(/b=AS:\d+/, `b=AS:${tap.videoKbps}`);
      if (tap.untuned) edited = edited.replace(/;usedtx=1;maxaveragebitrate=\d+|a=ptime:\d+\r\n/g, '');
      return super.setRemoteDescription({ type, sdp: edited });
    }
  };
}

/** Has the browser report a 2G link, at once or from its next launch. */
export function reportTwoG() {
  Object.defineProperties(navigator.connection, {
    type: { value: 'cellular' },
    effectiveType: { value: '2g' },
  });
  navigator.connection.dispatchEvent(new Event('change'));
}

/**
 * Makes two signed-in members friends and opens their conversation. `options` may hold `relayOnly`,
 * `videoKbps` (a narrow link) and `untuned` (the browser's own Opus settings in place of ours).
 */
export async function readyToCall(backend, members, options = {}) {
  const uids = members.map(({ uid }) => uid);
  await makeFriends(backend, ...uids);
  for (const uid of uids) {
    await expect
      .poll(async () => (await backend.db.doc(`profiles/${uid}`).get()).get('publicKey'))
      .toBeTruthy();
  }
  await Promise.all(
    members.map(async ({ page }) => {
      await page.addInitScript(tapCalls, options);
      await page.goto(`/chat/${directId(...uids)}`);
    }),
  );
}

/** Changes the options of `readyToCall` for the next call. */
export const setCallOptions = (members, options) =>
  Promise.all(
    members.map(({ page }) =>
      page.evaluate((changes) => void Object.assign(window.callTap, changes), options),
    ),
  );

export const callScreen = ({ page, t }) => page.getByRole('dialog', { name: t('calls.title'), exact: true });

export async function connectCall(caller, callee, kind = 'voice') {
  await button(caller.page, caller.t(`calls.${kind}`)).click();
  await button(callee.page, callee.t('calls.answer')).click();
  for (const member of [caller, callee]) await callScreen(member).getByRole('timer').waitFor();
}

export async function hangUp(member, other) {
  await button(member.page, member.t('calls.end')).click();
  for (const side of [member, other]) await callScreen(side).waitFor({ state: 'detached' });
}

/** Running totals of the page's latest call. */
export const callStats = (page) =>
  page.evaluate(async () => {
    const report = await window.callTap.connections.at(-1).getStats();
    const find = (type, kind) => [...report.values()].find((one) => one.type === type && one.kind === kind);
    const transport = find('transport');
    const route = report.get(transport.selectedCandidatePairId);
    const { candidateType, address } = report.get(route?.remoteCandidateId) ?? {};
    return {
      time: transport.timestamp,
      bytesSent: transport.bytesSent,
      packetsSent: transport.packetsSent,
      iceName: transport.iceLocalUsernameFragment,
      route: { candidateType, address },
      audioBytes: find('inbound-rtp', 'audio')?.bytesReceived ?? 0,
      audioEnergy: find('inbound-rtp', 'audio')?.totalAudioEnergy ?? 0,
      audioSeconds: find('inbound-rtp', 'audio')?.totalSamplesDuration ?? 0,
      frames: find('inbound-rtp', 'video')?.framesDecoded ?? 0,
    };
  });

export async function expectRising(members, ...figures) {
  for (const { page } of members) {
    const before = await callStats(page);
    for (const figure of figures) {
      await expect.poll(async () => (await callStats(page))[figure], figure).toBeGreaterThan(before[figure]);
    }
  }
}

/** What the page sends over the next `seconds`, with RTP, SRTP, UDP and IPv4 headers. */
export async function measureWire(page, seconds) {
  const before = await callStats(page);
  await page.waitForTimeout(seconds * 1000);
  const after = await callStats(page);
  const grown = (figure) => after[figure] - before[figure];
  return {
    kbps: ((grown('bytesSent') + grown('packetsSent') * IP_AND_UDP_BYTES) * 8) / grown('time'),
    packetsPerSecond: (grown('packetsSent') * 1000) / grown('time'),
  };
}
