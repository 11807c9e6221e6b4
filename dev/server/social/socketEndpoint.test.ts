import { io } from 'socket.io-client';

import { publishDrive } from '../../testing/community';
import { startSecondPhone } from '../../testing/testPhone';
import { startInMemoryServer } from '../startInMemoryServer';

test('replays a scripted comment on the first card of the connected user’s feed', async () => {
  const server = await startInMemoryServer({
    socketScript: [{ delayMs: 50, nickname: 'theo', comment: 'Scripted' }],
  });
  server.addUser({ nickname: 'theo' });
  const phone = await startSecondPhone({ server, user: server.addUser() });
  const driveId = await publishDrive(phone);
  const auth = { token: await phone.account.api.getAccessToken() };
  const socket = io(server.url, { transports: ['websocket'], auth });

  const event = await new Promise((resolve) => socket.once('comment.added', resolve));

  socket.disconnect();
  await server.close();
  expect(event).toMatchObject({ driveId, commentCount: 1, comment: { body: 'Scripted' } });
});
