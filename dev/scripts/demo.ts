import { API_PORT } from '../ports';
import { DEMO_SOCKET_SCRIPT } from '../seed/interactions';
import { startInMemoryServer } from '../server/startInMemoryServer';
import { runPreview } from './preview';

void runPreview(async ({ host, inbox }) => {
  const { url } = await startInMemoryServer({
    host,
    port: API_PORT,
    onCode: inbox.addCode,
    socketScript: DEMO_SOCKET_SCRIPT,
  });
  return { url, processes: [] };
});
