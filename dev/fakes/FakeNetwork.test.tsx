import { createServer, type Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { create } from 'axios';
import { Server } from 'socket.io';
import { io, type Socket } from 'socket.io-client';

import { createFakeDevice, type FakeDevice } from './createFakeDevice';

let httpServer: HttpServer;
let socketServer: Server;
let device: FakeDevice;

beforeEach(async () => {
  httpServer = createServer(async (request, response) => response.end(await text(request)));
  socketServer = new Server(httpServer);
  await new Promise<void>((resolve) => httpServer.listen(0, '127.0.0.1', resolve));
  const { port } = httpServer.address() as AddressInfo;
  device = await createFakeDevice({ apiUrl: `http://127.0.0.1:${port}` });
});

afterEach(() => socketServer.close());

const createClient = () =>
  create({ baseURL: device.apiUrl, adapter: device.transport.httpAdapter });

const connectSocket = () =>
  io(device.apiUrl, { transports: [device.transport.SocketTransport], reconnection: false });

const waitForEvent = (socket: Socket, name: string) =>
  new Promise((resolve) => socket.once(name, resolve));

test('uploads a stored file as a multipart field', async () => {
  await device.files.writeBytes('cache/note.txt', new TextEncoder().encode('file contents'));
  const form = new FormData();
  await device.files.appendToForm(form, 'file', 'cache/note.txt', 'text/plain');

  const response = await createClient().post<string>('/', form);

  expect(response.data).toMatch(/filename="note.txt"[^]*file contents/);
});

test('fails a request while offline', async () => {
  device.network.setOnline(false);

  await expect(createClient().get('/')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('closes an open socket on going offline', async () => {
  const socket = connectSocket();
  await waitForEvent(socket, 'connect');
  const disconnection = waitForEvent(socket, 'disconnect');

  device.network.setOnline(false);

  await expect(disconnection).resolves.toBe('transport close');
});

test('refuses a new socket while offline', async () => {
  device.network.setOnline(false);

  const error = await waitForEvent(connectSocket(), 'connect_error');

  expect(error).toMatchObject({ message: 'The network is offline' });
});
