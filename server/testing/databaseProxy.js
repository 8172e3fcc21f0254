import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Starts a TCP proxy for `databaseUrl`, through which a test can fail the database for its own clients only. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const connections = [];
  let lostCommitStatement = null;

  function watchForCommit(clientSocket, databaseSocket) {
    let hasSentStatement = false;
    clientSocket.on('data', (bytes) => {
      if (!lostCommitStatement) return;
      hasSentStatement ||= bytes.includes(lostCommitStatement);
      if (!hasSentStatement || !bytes.includes('COMMIT\0')) return;
      lostCommitStatement = null;
      databaseSocket.unpipe(clientSocket);
      databaseSocket.once('data', () => clientSocket.destroy()).resume();
    });
  }

  const proxy = createServer({ noDelay: true }, (clientSocket) => {
    const databaseSocket = connect({ port: target.port || 5432, host: target.hostname, noDelay: true });
    connections.push({ clientSocket, databaseSocket });
    pipeline(clientSocket, databaseSocket, clientSocket, () => {});
    watchForCommit(clientSocket, databaseSocket);
  });
  const listen = (port) => once(proxy.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = proxy.address();

  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href,
    start: () => listen(port),
    /** Closes every connection and refuses new ones until `start()`. */
    stop() {
      proxy.close();
      connections.forEach(({ clientSocket }) => clientSocket.destroy());
    },
    /** Stops the replies on the open connections without closing them, as a network partition does. */
    dropReplies() {
      connections.forEach(({ clientSocket, databaseSocket }) => databaseSocket.unpipe(clientSocket));
    },
    /** Lets the next transaction that sends the text `statement` commit, and closes it before the reply. */
    dropCommitReply(statement) {
      lostCommitStatement = statement;
    },
  };
}
