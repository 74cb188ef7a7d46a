import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Proxies `databaseUrl`. To its clients, `stop` and then `start` look like a database restart. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const server = createServer((clientSocket) => {
    const databaseSocket = connect(Number(port || 5432), hostname);
    for (const socket of [clientSocket, databaseSocket]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        clientSocket.destroy();
        databaseSocket.destroy();
      });
    }
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = server.address().port;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;
  return {
    databaseUrl: proxyUrl.href,
    start: () => once(server.listen(proxyPort, '127.0.0.1'), 'listening'),
    async stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
      await once(server, 'close');
    },
  };
}
