import express from 'express';

/** What the stand-ins have received, oldest first. */
export const inbox = { sms: [], mail: [], pushes: [], registrations: [] };

export const inboxRouter = express.Router();

for (const [name, entries] of Object.entries(inbox)) {
  inboxRouter.get(`/${name}.json`, (_, response) => response.json(entries));
  inboxRouter.post(`/${name}.json`, express.json(), (request, response) => {
    entries.push(request.body);
    response.status(204).end();
  });
}
