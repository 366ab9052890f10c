export const eraseMember = ({ db }, uid) => db.doc(`recommendations/${uid}`).delete();
