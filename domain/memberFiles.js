// A member can write any address where a file's belongs, and its host would learn of everybody who
// looked. The reader checks it, which also covers what is already stored or cached.

const ON_THIS_DEVICE = /^(blob:|file:\/\/\/(?!\/))/;
// On a host that others share, `..` leads into somebody else's folder. A URL parser drops tabs and line breaks.
const CLIMBS_OUT = /[\\\t\n\r]|(\/|%2f)(\.|%2e){2}(?![\w.])/i;

/** `mediaUrls` are the addresses under which the deployer's MediaStore keeps its files. */
const isInStore = ({ mediaUrls = [] }, url) =>
  !CLIMBS_OUT.test(url) && mediaUrls.some((start) => url.startsWith(start.replace(/\/?$/, '/')));

/** `url` if a device may load it, and otherwise undefined. */
export const loadable = (settings, url) =>
  url && (ON_THIS_DEVICE.test(url) || isInStore(settings, url)) ? url : undefined;
