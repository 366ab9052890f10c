// A stand-in payment gateway: a page on which a payment succeeds, fails or is answered late.
import { formatRupees } from '@haatbaat/domain/money.js';
import { MINUTE, SECOND } from '@haatbaat/domain/time.js';
import { Eta } from 'eta';
import express from 'express';
import { addresses, inProject } from '../environment.js';
import { sign, signedCallback } from './signature.js';

const CHOICES = [
  { label: 'Pay', outcome: 'paid' },
  { label: 'Fail', outcome: 'failed' },
  { label: 'Pay, and answer 10 seconds late', outcome: 'paid', delay: 10 * SECOND },
  { label: 'Pay, and answer 31 minutes late', outcome: 'paid', delay: 31 * MINUTE },
];

const templates = new Eta({ views: inProject('dev/gateway') });
const refunds = new Map();

async function callBack(answer) {
  const response = await fetch(`${addresses.functionsUrl}/paymentCallback`, {
    method: 'POST',
    ...signedCallback(answer),
  });
  if (!response.ok) throw new Error(`The payment callback answered ${response.status}`);
}

function readAttempt({ query: { attempt, signature } }, response, next) {
  if (signature !== sign(String(attempt)))
    return response.status(400).send('This is no payment link of ours.');
  response.locals.attempt = JSON.parse(attempt);
  return next();
}

function showChoices(_, response) {
  const { reference, amountPaise, returnUrl } = response.locals.attempt;
  response.send(
    templates.render('pay', { reference, returnUrl, amount: formatRupees(amountPaise), choices: CHOICES }),
  );
}

async function takeChoice(request, response) {
  const { reference, amountPaise, returnUrl } = response.locals.attempt;
  const { outcome, delay } = CHOICES[request.body.choice];
  const answer = { outcome, reference, amountPaise, paymentRef: `pay_${sign(reference).slice(0, 12)}` };
  if (delay) setTimeout(() => callBack(answer).catch(console.error), delay).unref();
  else await callBack(answer);
  response.redirect(303, returnUrl);
}

export const gatewayRouter = express
  .Router()
  .get('/pay', readAttempt, showChoices)
  .post('/pay', readAttempt, express.urlencoded({ extended: false }), takeChoice)
  .get('/refunds.json', (_, response) => response.json([...refunds.values()]))
  .post('/refunds.json', express.json(), ({ body }, response) => {
    refunds.set(body.refundId, body);
    response.status(204).end();
  });
