const TIMEOUT_MS = 20000;

/** A failure is `{ code, message }`, worded for the member. Gecko 48 cannot give up on a fetch, hence XHR. */
export function connect({ token, conversationId, texts }) {
  const bodyOf = (name, input, more) =>
    JSON.stringify({ name, input: { conversationId, ...input }, ...more });

  /** Gives `{ tag, result }`, without the result if its tag is `have`. */
  const request = (name, input, have) =>
    new Promise((resolve, reject) => {
      const body = bodyOf(name, input, { have });
      const xhr = new XMLHttpRequest();
      xhr.open('POST', 'call');
      xhr.responseType = 'json';
      // GPRS carries two bytes a millisecond up.
      xhr.timeout = TIMEOUT_MS + body.length / 2;
      xhr.setRequestHeader('Content-Type', 'application/json');
      xhr.setRequestHeader('X-Form-Token', token);
      xhr.onloadend = () => {
        const reply = xhr.response || { error: { code: 'network/unreachable', message: texts.unreachable } };
        return reply.error ? reject(reply.error) : resolve(reply);
      };
      xhr.send(body);
    });

  /** It outlives the page, and has no reply. */
  const beacon = (name, input) =>
    navigator.sendBeacon('call', new Blob([bodyOf(name, input, { token })], { type: 'application/json' }));

  return { request, beacon, call: (name, input) => request(name, input).then((reply) => reply.result) };
}
