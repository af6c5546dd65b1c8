import { once } from 'node:events';
import net from 'node:net';

import { HOST } from '../../support/environment';

/** A loopback proxy in front of PostgreSQL or Redis that can refuse connections or hang. */
export class TcpProxy {
  #server = net.createServer({ noDelay: true }, (client) => this.#accept(client));
  #connections = new Set();
  #isHanging = false;
  #trigger = null;

  /** `target` holds the options of `net.connect`. */
  constructor(port, target) {
    this.port = port;
    this.target = target;
  }

  /** Forwards new connections. Those that `hang` cut off never get a reply, as after a failover. */
  async forward() {
    this.#isHanging = false;
    if (!this.#server.listening) await once(this.#server.listen(this.port, HOST), 'listening');
  }

  /** Closes every connection and stops listening. */
  async refuse() {
    for (const { client, upstream } of this.#connections) {
      client.destroy();
      upstream?.destroy();
    }
    this.#connections.clear();
    await new Promise((resolve) => this.#server.close(resolve));
  }

  /** Leaves every connection open, and accepts new ones, but discards all their data. */
  hang() {
    this.#isHanging = true;
    this.#connections.forEach((connection) => (connection.isCutOff = true));
  }

  /** Hangs just after forwarding data from a client that contains `text`, and then resolves. */
  hangAfter(text) {
    return new Promise((resolve) => (this.#trigger = { text, resolve }));
  }

  #accept(client) {
    const upstream = this.#isHanging ? null : net.connect({ ...this.target, noDelay: true });
    const connection = { client, upstream, isCutOff: this.#isHanging };
    this.#connections.add(connection);

    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      source?.on('data', (chunk) => connection.isCutOff || destination.write(chunk));
      source?.on('close', () => connection.isCutOff || destination.end());
      // `close` follows every error.
      source?.on('error', () => {});
    }
    client.on('data', (chunk) => {
      if (this.#trigger && chunk.includes(this.#trigger.text)) {
        this.hang();
        this.#trigger.resolve();
        this.#trigger = null;
      }
    });
  }
}
