const SECTIONS = ['received', 'accepted', 'sent', 'blocked'];

export const PEOPLE_A_PAGE = 50;

/**
 * A text that puts a member's people in order, on the server and on the phone alike. Each script's
 * code points are in alphabetical order, and localeCompare is slow on Hermes.
 */
export const listOrderOf = ({ uid, status, name = '' }) =>
  `${SECTIONS.indexOf(status)}${name.toLowerCase()}  ${uid}`;
