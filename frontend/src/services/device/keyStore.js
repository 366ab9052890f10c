import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// A backup restored on another phone must not bring the key along.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const nameOf = (uid) => `chat-key.${uid}`;

export const keyStore = {
  read: async (uid) => JSON.parse(await getItemAsync(nameOf(uid), OPTIONS)),
  write: (uid, keyPair) => setItemAsync(nameOf(uid), JSON.stringify(keyPair), OPTIONS),
  remove: (uid) => deleteItemAsync(nameOf(uid), OPTIONS),
};
