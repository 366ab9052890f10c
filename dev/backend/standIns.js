// Adapters that deliver to the dev page instead of to the outside world.
import { addresses } from '../environment.js';
import { postJson } from '../frontend/postJson.js';

const SMS_TEMPLATES = {
  'sign-in-code': ({ code, minutes }) =>
    `${code} is your Haatbaat code. It is good for ${minutes} minutes. Tell it to nobody.`,
};

const tellDevPage = (path, body) => postJson(`${addresses.devPageUrl}${path}`, body);

export const sms = {
  send: ({ to, templateId, variables }) =>
    tellDevPage('/sms.json', { to, text: SMS_TEMPLATES[templateId](variables) }),
};

export const notifier = {
  notify: (userId, payload) => tellDevPage('/pushes.json', { userId, payload }),
};

export const mediaStore = {
  remove: (url, { userId }) => tellDevPage('/media/remove', { url, userId }),
};
