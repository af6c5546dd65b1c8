/** Stands in for `ReconnectingWebSocket`. A test opens it and sends it frames. */
export class FakeSocket {
  static instances = [];

  static findByPath(path) {
    return FakeSocket.instances.findLast((socket) => socket.url.endsWith(path));
  }

  OPEN = 1;
  readyState = 0;
  send = jest.fn();
  reconnect = jest.fn();
  close = jest.fn();

  constructor(url, protocols) {
    this.url = url;
    this.protocols = protocols;
    FakeSocket.instances.push(this);
  }

  emitOpen() {
    this.readyState = this.OPEN;
    this.onopen();
  }

  emitFrame(type, data) {
    this.onmessage({ data: JSON.stringify({ type, data }) });
  }
}
