import { addresses } from '../../dev/environment.js';

/** What a stand-in has received, oldest first: `sms`, `mail`, `pushes` or `registrations`. */
export const received = async (box) => (await fetch(`${addresses.devPageUrl}/${box}.json`)).json();

export const codeSentTo = async (phone) =>
  (await received('sms')).findLast(({ to }) => to === phone).text.match(/\d{6}/)[0];
