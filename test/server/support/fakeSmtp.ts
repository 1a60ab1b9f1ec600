import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

/** A minimal SMTP server on a free loopback port. While `isRejecting`, it quotes each message in a 554 reply. */
export async function startFakeSmtp() {
  const smtp = { messages: [], isRejecting: false };

  function handleConnection(socket) {
    const sendReply = (text) => socket.write(`${text}\r\n`);
    let messageLines = null;

    function finishMessage() {
      smtp.messages.push(messageLines.join('\n'));
      sendReply(smtp.isRejecting ? `554 Rejected: ${messageLines.join(' ')}` : '250 Queued');
      messageLines = null;
    }

    function handleCommand(command) {
      if (command === 'DATA') messageLines = [];
      sendReply(command === 'DATA' ? '354 Continue' : '250 OK');
    }

    sendReply('220 Ready');
    createInterface({ input: socket, crlfDelay: Infinity })
      .on('error', () => socket.destroy())
      .on('line', (line) => {
        if (!messageLines) handleCommand(line);
        else if (line === '.') finishMessage();
        else messageLines.push(line);
      });
  }

  const server = createServer(handleConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${server.address().port}`,
    close: () => server.close(),
  });
}
