/** Replaces WebSocket, and returns the list of sockets that the app has opened. */
export function installFakeSocket() {
  const sockets = [];
  globalThis.WebSocket = class {
    send = jest.fn();
    close = jest.fn();

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }

    receive(event) {
      this.onmessage({ data: JSON.stringify(event) });
    }
  };
  return sockets;
}
