/** Phones are shared, so keys and drafts are kept under their member's id. */
export const storageOf = (uid) => ({
  read: (name) => JSON.parse(localStorage.getItem(`lite/${uid}/${name}`)),
  write: (name, value) => localStorage.setItem(`lite/${uid}/${name}`, JSON.stringify(value)),
});
