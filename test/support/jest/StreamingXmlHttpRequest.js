const { request } = require('node:http');
const { checkRequestIndexes } = require('../indexes/indexCheck');
const { recordListenRequest } = require('../listenSessions');

const READY_STATES = { unsent: 0, opened: 1, headersReceived: 2, loading: 3, done: 4 };

/** The XMLHttpRequest subset that Firestore's WebChannel uses. `responseText` grows by chunk, as on a phone. */
module.exports = class StreamingXmlHttpRequest {
  readyState = READY_STATES.unsent;
  status = 0;
  statusText = '';
  responseText = '';
  #requestOptions = { headers: {} };
  #responseHeaders = {};
  #url;
  #request;

  open(method, url) {
    this.#url = url;
    this.#requestOptions.method = method;
    this.#setReadyState(READY_STATES.opened);
  }

  setRequestHeader(name, value) {
    this.#requestOptions.headers[name] = value;
  }

  getResponseHeader(name) {
    return this.#responseHeaders[name.toLowerCase()] ?? null;
  }

  getAllResponseHeaders() {
    return Object.entries(this.#responseHeaders)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
  }

  send(body) {
    // A session stays open until `removeListeners` has used it.
    if (this.#url.includes('TYPE=terminate')) return;
    recordListenRequest(this.#url, body ?? '');
    if (body) checkRequestIndexes(body);
    // Without an agent there is no keep-alive, so no request reuses a socket that the TCP proxy has destroyed.
    this.#request = request(this.#url, { ...this.#requestOptions, agent: false }, (response) =>
      this.#readResponse(response),
    );
    this.#request.on('error', () => this.#failRequest()).end(body || undefined);
  }

  abort() {
    this.readyState = READY_STATES.done;
    this.#request?.destroy();
  }

  #readResponse(response) {
    this.status = response.statusCode;
    this.statusText = response.statusMessage;
    this.#responseHeaders = response.headers;
    this.#setReadyState(READY_STATES.headersReceived);
    response
      .setEncoding('utf8')
      .on('data', (chunk) => {
        this.responseText += chunk;
        this.#setReadyState(READY_STATES.loading);
      })
      .on('end', () => this.#setReadyState(READY_STATES.done))
      .on('error', () => this.#failRequest());
  }

  #failRequest() {
    this.status = 0;
    this.#setReadyState(READY_STATES.done);
  }

  #setReadyState(readyState) {
    if (this.readyState === READY_STATES.done) return;
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
};
