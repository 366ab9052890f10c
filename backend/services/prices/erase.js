import { deleteAll } from '../store/pages.js';
import { alertsPath } from './paths.js';

export const eraseMember = ({ db }, uid) => deleteAll(db.collection(alertsPath(uid)));
