import { networkInterfaces } from 'node:os';
import qrcode from 'qrcode-terminal';
import { addresses } from '../environment.js';

/** This computer's address on the local network. Set DEV_HOST where it has several. */
export function addressForPhone() {
  const local = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = process.env.DEV_HOST ?? local?.address;
  if (!address) throw new Error("This computer is on no network. Join the phone's Wi-Fi, or set DEV_HOST.");
  return address;
}

export function printPhoneCode(address) {
  const url = `exp://${address}:${addresses.ports.app}`;
  qrcode.generate(url, { small: true });
  console.log(`Scan this with Expo Go, or open ${url} in it.`);
}
