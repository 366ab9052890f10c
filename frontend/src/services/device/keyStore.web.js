const nameOf = (uid) => `chat-key.${uid}`;

export const keyStore = {
  read: async (uid) => JSON.parse(localStorage.getItem(nameOf(uid))),
  write: async (uid, keyPair) => localStorage.setItem(nameOf(uid), JSON.stringify(keyPair)),
  remove: async (uid) => localStorage.removeItem(nameOf(uid)),
};
