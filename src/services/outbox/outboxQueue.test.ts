import { ApiError } from '../../api/apiError';
import {
  editOffline,
  reconnect,
  relaunchPhone,
  startPhone,
  type TestPhone,
  waitUntil,
} from '../../../dev/testing/testPhone';

const REFUSAL = new ApiError('not_found', 'Not found', 404);
const SERVER_ERROR = new ApiError('service_unavailable', 'Unavailable', 503);

/** Entries whose payloads start with the same letter keep their order. */
function createTextQueue({ account }: TestPhone) {
  const sentTexts: string[] = [];
  const errorsByText = new Map<string, ApiError>();
  const send = jest.fn(async (text: string) => {
    const error = errorsByText.get(text);
    if (error) throw error;
    sentTexts.push(text);
  });
  const queue = account.outbox.createQueue({ kind: 'text', send, getOrderKey: (text) => text[0] });
  return { queue, send, sentTexts, errorsByText };
}

it('sends entries in the order of their creation after a restart', async () => {
  const phone = await startPhone();
  const { queue } = createTextQueue(phone);
  await editOffline(phone, async () => {
    for (const text of ['c', 'a', 'b']) await queue.enqueue(text, text);
  });
  const relaunched = await relaunchPhone(phone);
  const { sentTexts } = createTextQueue(relaunched);

  await reconnect(relaunched);

  expect(sentTexts).toEqual(['c', 'a', 'b']);
  expect(relaunched.account.outbox.store.getState().entryCount).toBe(0);
});

it('sends only the last payload of an id', async () => {
  const phone = await startPhone();
  const { queue, sentTexts } = createTextQueue(phone);
  await editOffline(phone, async () => {
    await queue.enqueue('post', 'like');
    await queue.enqueue('post', 'unlike');
  });

  await reconnect(phone);

  expect(sentTexts).toEqual(['unlike']);
});

it('sends a payload that replaced one in flight', async () => {
  const { queue, send, sentTexts } = createTextQueue(await startPhone());
  let finishRequest = () => {};
  send.mockImplementationOnce(() => new Promise((resolve) => (finishRequest = resolve)));
  await queue.enqueue('post', 'like');
  await waitUntil(() => send.mock.calls.length === 1);

  await queue.enqueue('post', 'unlike');
  finishRequest();
  await queue.flush();

  expect(sentTexts).toEqual(['unlike']);
});

it('keeps a refused entry with its code, and sends the entries behind it', async () => {
  const { queue, sentTexts, errorsByText } = createTextQueue(await startPhone());
  errorsByText.set('a1', REFUSAL);

  await queue.enqueue('first', 'a1');
  await queue.enqueue('second', 'a2');
  await queue.flush();

  expect(sentTexts).toEqual(['a2']);
  expect(await queue.listEntries()).toMatchObject([{ id: 'first', errorCode: 'not_found' }]);
});

it('sends a refused entry again only on request', async () => {
  const { queue, sentTexts, errorsByText } = createTextQueue(await startPhone());
  errorsByText.set('a', REFUSAL);
  await queue.enqueue('first', 'a');
  await queue.flush();
  errorsByText.clear();
  await queue.flush();
  expect(sentTexts).toEqual([]);

  await queue.retry('first');
  await queue.flush();

  expect(sentTexts).toEqual(['a']);
});

it('delays only entries with the same order key after a server error', async () => {
  const { queue, sentTexts, errorsByText } = createTextQueue(await startPhone());
  errorsByText.set('a1', SERVER_ERROR);

  for (const text of ['a1', 'a2', 'b1']) await queue.enqueue(text, text);
  await queue.flush();

  expect(sentTexts).toEqual(['b1']);
});
