const TIMEOUT_MS = 20000;

/** A failure is `{ code, message }`, worded for the member. Gecko 48 cannot give up on a fetch, hence XHR. */
export function connect({ token, conversationId, texts }) {
  /** Gives `{ tag, result }`, without the result if its tag is `have`. */
  const request = (name, input, have) =>
    new Promise((resolve, reject) => {
      const body = JSON.stringify({ name, input: { conversationId, ...input }, have });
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

  return { request, call: (name, input) => request(name, input).then((reply) => reply.result) };
}
