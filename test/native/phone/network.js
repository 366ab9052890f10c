// The phone's HTTP stack, on Node's. This file is loaded before Expo replaces `fetch` with its own.
const { fetch } = globalThis;

// A phone retries on a kept connection that the server has closed meanwhile. Node fails, so it keeps none.
const nodeFetch = (url, { headers, ...request }) =>
  fetch(url, { ...request, headers: [...headers, ['Connection', 'close']] });

/** The native half of expo/fetch. */
export function createFetchModule({ SharedObject }) {
  class NativeResponse extends SharedObject {
    get _rawHeaders() {
      return [...this.reply.headers];
    }
    get status() {
      return this.reply.status;
    }
    text() {
      return this.reply.text();
    }
    arrayBuffer() {
      return this.reply.arrayBuffer();
    }
  }

  class NativeRequest {
    cancelled = new AbortController();
    constructor(response) {
      this.response = response;
    }
    async start(url, { method, headers }, body) {
      this.response.reply = await nodeFetch(url, { method, headers, body, signal: this.cancelled.signal });
    }
    cancel() {
      this.cancelled.abort();
    }
  }

  return { NativeRequest, NativeResponse };
}

const [HEADERS_RECEIVED, LOADING, DONE] = [2, 3, 4];

/** As much as the listeners of Firestore's React Native build use. */
export class XMLHttpRequest {
  readyState = 0;
  status = 0;
  responseText = '';
  #aborted = new AbortController();
  #request;
  #reply;

  open(method, url) {
    this.#request = { method, url, headers: [], signal: this.#aborted.signal };
  }
  setRequestHeader(name, value) {
    this.#request.headers.push([name, value]);
  }
  getResponseHeader(name) {
    return this.#reply?.headers.get(name) ?? null;
  }
  abort() {
    this.#aborted.abort();
  }

  async send(body) {
    try {
      this.#reply = await nodeFetch(this.#request.url, { ...this.#request, body: body || undefined });
      this.status = this.#reply.status;
      this.#enter(HEADERS_RECEIVED);
      const chunks = [];
      for await (const chunk of this.#reply.body) {
        chunks.push(chunk);
        this.responseText = Buffer.concat(chunks).toString();
        this.#enter(LOADING);
      }
    } catch {
      this.status = 0;
    }
    if (!this.#aborted.signal.aborted) this.#enter(DONE);
  }

  #enter(readyState) {
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
}
