/** A link to one of the app's screens, for sending outside it. */
export const linkTo = ({ appUrl }, path) =>
  appUrl ? `${appUrl.replace(/\/$/, '')}/${path}` : `haatbaat://${path}`;
