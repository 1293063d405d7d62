import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const UPLOAD_CUT_BYTES = 2000;

/**
 * A relay in front of a server, which breaks its connections as a market's signal does. After each drop it stays down
 * until `restore`.
 */
export async function weakLink(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set();
  let down = false;
  let trap;

  function drop() {
    down = true;
    for (const socket of sockets) socket.destroy();
    trap?.sprung();
    trap = undefined;
  }

  const relay = createServer((device) => {
    if (down) return device.destroy();
    const server = connect(Number(port), hostname);
    for (const [socket, peer] of [
      [device, server],
      [server, device],
    ]) {
      sockets.add(socket);
      socket.on('error', () => {}).on('close', () => sockets.delete(socket) && peer.end());
    }
    let trapped;
    let sent = 0;
    device.on('data', (chunk) => {
      if (trap?.request.test(chunk.toString('latin1', 0, 200))) trapped = trap;
      if (trapped?.when !== 'sending' || (sent += chunk.length) < UPLOAD_CUT_BYTES) return void server.write(chunk);
      server.write(chunk.subarray(0, chunk.length / 2), drop);
    });
    server.on('data', (chunk) => (trapped?.when === 'replying' ? drop() : device.write(chunk)));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const dropWhile = (when) => async (request, action) => {
    const dropped = new Promise((sprung) => (trap = { when, request, sprung }));
    await action();
    await dropped;
  };
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    /** Runs `action`, and drops part of the way through the body of the next request whose first line matches. */
    dropUpload: dropWhile('sending'),
    /** The same, but once the server has done the work and before its reply is back. */
    dropReply: dropWhile('replying'),
    restore: () => void (down = false),
    close() {
      drop();
      relay.close();
    },
  };
}
