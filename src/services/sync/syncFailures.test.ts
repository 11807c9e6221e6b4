import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { addCar, addDrive, addRoad, PRO_SUBSCRIPTION } from '../../../dev/testing/factories';
import {
  editOffline,
  pickTestPhoto,
  reconnect,
  startPhone,
  waitUntil,
} from '../../../dev/testing/testPhone';

const BLOCKED_TITLE = { status: 422, code: 'blocked_term', fields: { title: 'Blocked.' } } as const;
const TOO_LARGE = { status: 413, code: 'payload_too_large' } as const;
const CAR_LIMIT = { status: 403, code: 'car_limit_reached' } as const;
const hasTitle = ({ body }: { body: unknown }) => Boolean((body as { title?: string }).title);

describe('transient failures', () => {
  it('creates one drive when an upload is repeated after a lost response', async () => {
    const { account, server, user } = await startPhone();
    server.failRequests('putDrive', 'loseResponse', { count: 1 });

    const driveId = await addDrive(account);
    await waitUntil(() => server.listRequests('putDrive').length > 0);
    await account.sync.synchronize();

    expect(server.listRequests('putDrive')).toHaveLength(2);
    expect(server.listRequests('uploadMedia')).toHaveLength(1);
    expect([...user.drives.keys()]).toEqual([driveId]);
  });

  it('sends an edit made after the response to the creation was lost', async () => {
    const phone = await startPhone();
    const stopFailing = phone.server.failRequests('putDrive', 'loseResponse');
    const id = await addDrive(phone.account);
    await editOffline(phone, () => phone.account.drives.updateDrive(id, { audience: 'private' }));
    stopFailing();

    await reconnect(phone);

    expect(phone.user.drives.get(id)?.audience).toBe('private');
  });

  it.each([408, 429, 500, 503])('keeps a change pending after status %i', async (status) => {
    const { account, server } = await startPhone();
    server.failRequests('putCar', { status, code: 'service_unavailable' });

    await addCar(account);
    await account.sync.synchronize();

    expect((await account.cars.listCars())[0].upload.status).toBe('pending');
    expect(account.sync.store.getState().hasFailed).toBe(true);
  });

  it('sends later drives while one keeps failing', async () => {
    const phone = await startPhone();
    const [failingId, laterId] = await editOffline(phone, async () => [
      await addDrive(phone.account),
      await addDrive(phone.account),
    ]);
    phone.server.failRequests(
      'putDrive',
      { status: 500, code: 'internal_error' },
      { matches: ({ path }) => path.id === failingId },
    );

    await reconnect(phone);

    expect([...phone.user.drives.keys()]).toEqual([laterId]);
  });

  it('stops uploading at a rate limit and still pulls', async () => {
    const phone = await startPhone();
    await editOffline(phone, async () => [
      await addCar(phone.account),
      await addCar(phone.account),
    ]);
    phone.server.failRequests('putCar', { status: 429, code: 'rate_limited' });

    await reconnect(phone);

    expect(phone.server.listRequests('putCar')).toHaveLength(1);
    expect(phone.account.sync.store.getState()).toMatchObject({ hasFailed: true, hasPulled: true });
  });

  it('holds back the runs of a drive that is not uploaded yet', async () => {
    const { account, server, user } = await startPhone();
    const stopFailing = server.failRequests('putDrive', { status: 500, code: 'internal_error' });
    await addRoad(account, await addDrive(account));
    await account.sync.synchronize();
    expect(server.listRequests('putRoadRuns')).toHaveLength(0);

    stopFailing();
    await account.sync.synchronize();

    expect(user.roadRuns).toHaveLength(1);
  });

  it('uploads the track again when the server has removed the unreferenced file', async () => {
    const { account, server, user } = await startPhone();
    const stopFailing = server.failRequests('putDrive', 'dropRequest');
    const driveId = await addDrive(account);
    await account.sync.synchronize();
    const { mediaDirectory } = server.state;
    readdirSync(mediaDirectory).forEach((name) => rmSync(join(mediaDirectory, name)));
    stopFailing();

    await account.sync.synchronize();

    expect(user.drives.get(driveId)?.trackUrl).toContain(readdirSync(mediaDirectory)[0]);
  });

  it('keeps changes pending while the account is suspended', async () => {
    const { account, user } = await startPhone();
    user.me.suspensionReason = 'Spam';

    await addCar(account);
    await account.sync.synchronize();

    expect((await account.cars.listCars())[0].upload.status).toBe('pending');
  });
});

describe('refusals', () => {
  it('sends a drive and a like past a refused comment and a refused photo', async () => {
    const phone = await startPhone();
    const { account, server, user } = phone;
    const { likes, comments } = account.social;
    const carId = await addCar(account);
    await addDrive(account);
    await account.sync.synchronize();
    const [post] = (await account.api.get('/v1/feed')).items;
    const driveId = await editOffline(phone, async () => {
      await comments.addComment(post, 'Nice');
      await account.carPhotos.setPhoto(carId, await pickTestPhoto(phone));
      await likes.toggleLike(post);
      return addDrive(account);
    });
    const isImage = ({ body }: { body: unknown }) => (body as { kind: string }).kind === 'image';
    server.failRequests('putComment', { status: 404, code: 'not_found' });
    server.failRequests('uploadMedia', TOO_LARGE, { matches: isImage });
    server.failRequests('likePost', { status: 503, code: 'service_unavailable' }, { count: 1 });

    await reconnect(phone);
    await account.outbox.flush();

    expect(user.drives.has(driveId)).toBe(true);
    expect(
      (await account.api.get('/v1/posts/{driveId}', { path: { driveId: post.id } })).isLiked,
    ).toBe(true);
    expect(await comments.queue.listEntries()).toMatchObject([{ errorCode: 'not_found' }]);
    expect(await account.carPhotos.queue.listEntries()).toMatchObject([
      { errorCode: TOO_LARGE.code },
    ]);
    expect(server.listRequests('putComment')).toHaveLength(1);
    expect(server.listRequests('uploadMedia').filter(isImage)).toHaveLength(1);
  });

  it('keeps a refused drive, shows the error and does not send it again by itself', async () => {
    const { account, server } = await startPhone();
    server.failRequests('uploadMedia', TOO_LARGE);

    const driveId = await addDrive(account);
    await account.sync.synchronize();
    await account.sync.synchronize();

    expect((await account.drives.getDrive(driveId))?.upload).toEqual({
      status: 'refused',
      errorCode: 'payload_too_large',
      fieldName: null,
    });
    expect(server.listRequests('uploadMedia')).toHaveLength(1);
  });

  it('sends a refused drive again on request', async () => {
    const { account, server, user } = await startPhone();
    server.failRequests('putDrive', { status: 422, code: 'validation_failed' }, { count: 1 });
    const driveId = await addDrive(account);
    await account.sync.synchronize();

    await account.sync.retryItem(driveId);

    expect(user.drives.has(driveId)).toBe(true);
  });

  it('uploads a drive without its refused title, and keeps the title on the phone', async () => {
    const { account, server, user } = await startPhone();
    server.failRequests('putDrive', BLOCKED_TITLE, { matches: hasTitle });

    const driveId = await addDrive(account, { title: 'Rude' });
    await account.sync.synchronize();

    expect(user.drives.get(driveId)?.title).toBeNull();
    expect(await account.drives.getDrive(driveId)).toMatchObject({
      title: 'Rude',
      upload: { status: 'refused', errorCode: 'blocked_term', fieldName: 'title' },
    });
  });

  it('narrows the audience although the title of the same edit is refused', async () => {
    const { account, server, user } = await startPhone();
    const driveId = await addDrive(account);
    await account.sync.synchronize();
    server.failRequests('patchDrive', BLOCKED_TITLE, { matches: hasTitle });

    await account.drives.updateDrive(driveId, { title: 'Rude', audience: 'private' });
    await account.sync.synchronize();

    expect(user.drives.get(driveId)).toMatchObject({ title: null, audience: 'private' });
  });

  it('clears the refusal when the title is corrected', async () => {
    const { account, server, user } = await startPhone();
    server.failRequests('putDrive', BLOCKED_TITLE, { matches: hasTitle });
    const driveId = await addDrive(account, { title: 'Rude' });
    await account.sync.synchronize();

    await account.drives.updateDrive(driveId, { title: 'Polite' });
    await account.sync.synchronize();

    expect(user.drives.get(driveId)?.title).toBe('Polite');
    expect((await account.drives.getDrive(driveId))?.upload.status).toBe('uploaded');
  });

  it('uploads a drive without its refused car', async () => {
    const { account, server, user } = await startPhone();
    server.failRequests('putCar', CAR_LIMIT);
    const carId = await addCar(account);

    const driveId = await addDrive(account, { carId });
    await account.sync.synchronize();

    expect(user.drives.get(driveId)?.carId).toBeNull();
    expect((await account.drives.getDrive(driveId))?.carId).toBe(carId);
  });

  it('sends the refused car and attaches its drive after an upgrade', async () => {
    const { account, server, user } = await startPhone();
    server.failRequests('putCar', CAR_LIMIT, { count: 1 });
    const carId = await addCar(account);
    const driveId = await addDrive(account, { carId });
    await account.sync.synchronize();

    Object.assign(user.me, PRO_SUBSCRIPTION);
    await account.profile.refresh();

    await waitUntil(() => user.drives.get(driveId)?.carId === carId);
  });

  it('sends a refused car again when its details are corrected', async () => {
    const { account, server, user } = await startPhone();
    server.failRequests('putCar', { status: 422, code: 'validation_failed' }, { count: 1 });
    const carId = await addCar(account);
    await account.sync.synchronize();

    await account.cars.updateCar(carId, { model: 'Miata' });
    await account.sync.synchronize();

    expect(user.cars.get(carId)?.model).toBe('Miata');
  });
});
