import { getRetryDelay } from './tasks';

// The server sends a heartbeat every 25 s. Silence means a dead connection that was never closed.
const SILENCE_TIMEOUT_MS = 60_000;

function parseEvent(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Keeps one WebSocket open and passes each `{ topic, storeId? }` to onEvent. The topic
 * `ready` follows every connect and means that events may have been missed.
 */
export function openEventSocket({ apiUrl, token, onEvent, onDisconnect }) {
  let socket;
  let timer;
  let failureCount = 0;

  function schedule(action, delay) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function close() {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function handleDisconnect() {
    close();
    schedule(connect, getRetryDelay(failureCount++));
    onDisconnect();
  }

  function handleMessage(message) {
    const event = parseEvent(message.data);
    if (!event?.topic) {
      // The peer is not this API.
      handleDisconnect();
      return;
    }
    failureCount = 0;
    schedule(handleDisconnect, SILENCE_TIMEOUT_MS);
    onEvent(event);
  }

  function connect() {
    close();
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onclose = handleDisconnect;
    socket.onmessage = handleMessage;
    schedule(handleDisconnect, SILENCE_TIMEOUT_MS);
  }

  connect();
  return { reconnect: connect, close };
}
