import { createServer, type RequestListener, type Server } from 'node:http';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { listenOnPort } from '../../dev/listen';
import { createHttpClient } from './client';
import { createRequestSender } from './requestSender';

let server: Server;

async function connectToServer(handleRequest: RequestListener) {
  server = createServer(handleRequest);
  const apiUrl = `http://127.0.0.1:${await listenOnPort(server)}`;
  return createHttpClient(createRequestSender(await createFakeDevice({ apiUrl })));
}

function respondWith(status: number, body: string): RequestListener {
  return (_request, response) => response.writeHead(status).end(body);
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

it('encodes path and query values', async () => {
  const http = await connectToServer(({ url }, response) => response.end(JSON.stringify({ url })));

  const result = await http.get('/v1/users/{userId}/drives', {
    path: { userId: 'a/b' },
    query: { cursor: 'c&d' },
  });

  expect(result).toEqual({ url: '/v1/users/a%2Fb/drives?cursor=c%26d' });
});

it('reports the code and fields of a refusal', async () => {
  const body = { code: 'nickname_taken', message: 'Taken.', fields: { nickname: 'Taken.' } };
  const http = await connectToServer(respondWith(409, JSON.stringify(body)));

  await expect(http.get('/v1/me')).rejects.toMatchObject({ ...body, isTransient: false });
});

it('reports a server that does not answer as a timeout', async () => {
  const http = await connectToServer(() => undefined);

  await expect(http.get('/v1/me', { timeoutMs: 20 })).rejects.toMatchObject({
    code: 'timeout',
    isTransient: true,
  });
});

it.each([200, 403, 502])('treats a proxy’s page with status %i as transient', async (status) => {
  const http = await connectToServer(respondWith(status, '<html>Proxy</html>'));

  await expect(http.get('/v1/me')).rejects.toMatchObject({
    code: 'unexpected_response',
    isTransient: true,
  });
});

it('treats a proxy’s size limit as a refusal', async () => {
  const http = await connectToServer(respondWith(413, '<html>Too large</html>'));

  await expect(http.get('/v1/me')).rejects.toMatchObject({ status: 413, isTransient: false });
});
