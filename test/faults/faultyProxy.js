import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

/** Replaces the app's 15 s, so that a delay can exceed it without slowing the test down. */
export const CLIENT_TIMEOUT_MS = 500;

export const NETWORK_FAULTS = {
  droppedRequest: 0.03,
  droppedResponse: 0.03,
  truncatedResponse: 0.02,
  delayedRequest: 0.015,
  delayedResponse: 0.015,
  serverError: 0.03,
  gatewayErrorAfterCommit: 0.02,
  portalPage: 0.03,
  portalNoContent: 0.02,
};

const PORTAL_STATUSES = [200, 403, 404, 511];
const HTML = { 'Content-Type': 'text/html' };
const JSON_TYPE = { 'Content-Type': 'application/json' };

/** Starts a proxy to serverUrl on loopback that injects NETWORK_FAULTS, and passes each one to onFault. */
export async function startFaultyProxy({ serverUrl, random, onFault }) {
  async function forwardRequest({ method, url, headers }, body) {
    const response = await fetch(serverUrl + url, {
      method,
      headers: { ...JSON_TYPE, Authorization: headers.authorization },
      body: body.length > 0 ? body : undefined,
    });
    return { status: response.status, text: await response.text() };
  }

  async function handleRequest(request, response) {
    const body = await buffer(request);
    const forward = () => forwardRequest(request, body);
    const relay = ({ status, text }) => response.writeHead(status, JSON_TYPE).end(text);
    const exceedTimeout = () => sleep(CLIENT_TIMEOUT_MS + random.drawInteger(1, 200));

    const handlersByFault = {
      droppedRequest: () => response.destroy(),
      droppedResponse: () => forward().then(() => response.destroy()),
      truncatedResponse: () => forward().then(({ status, text }) => relay({ status, text: text.slice(0, 60) })),
      // The request reaches the server after the app has given up, and so races with its own retry.
      delayedRequest: () => exceedTimeout().then(forward).then(relay),
      delayedResponse: () => Promise.all([forward(), exceedTimeout()]).then(([answer]) => relay(answer)),
      serverError: () => relay({ status: 500, text: '{"code":"internal","message":"injected"}' }),
      gatewayErrorAfterCommit: () => forward().then(() => response.writeHead(504, HTML).end('<h1>Timeout</h1>')),
      portalPage: () => response.writeHead(random.drawItem(PORTAL_STATUSES), HTML).end('<h1>Sign in to Wi-Fi</h1>'),
      portalNoContent: () => response.writeHead(204).end(),
    };

    const fault = random.drawFault(NETWORK_FAULTS);
    if (fault) {
      onFault(fault);
      await handlersByFault[fault]();
    } else {
      relay(await forward());
    }
  }

  const proxy = createServer((request, response) => handleRequest(request, response).catch(() => response.destroy()));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    stop() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
