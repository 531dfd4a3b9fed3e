import { addPhotos } from '../../dev/seeding/seedData';
import { DAY_MS } from '../../src/domain/time';
import { deleteItem } from '../../src/services/editQueue';
import { pickAndQueuePhotos } from '../../src/services/queuePhotos';
import { sendNow } from '../../src/services/sendNow';
import { handleBackgroundTask, handleForeground } from '../../src/services/triggers';
import { buildLibraryPhoto, buildLibraryPhotos } from '../support/builders';
import { createTestApp, type TestApp } from '../support/createTestApp';
import { readCounts, readRows } from '../support/queueState';
import { waitUntil } from '../support/waitUntil';

const createManualApp = () => createTestApp({ mode: 'manual' });

function pickPhotos(app: TestApp, ...photos) {
  app.device.photoSource.selection = photos;
  return pickAndQueuePhotos(app.context);
}

async function sendAndPurge(app: TestApp) {
  await sendNow(app.context);
  app.device.clock.jump(DAY_MS);
  await handleBackgroundTask(app.context);
}

describe('picking', () => {
  test('asks for a copy of 1280 px at quality 0.7', async () => {
    const app = await createManualApp();
    const createCopy = jest.spyOn(app.device.photoSource, 'createCopy');

    await addPhotos(app, 1);

    expect(createCopy.mock.calls[0][1]).toMatchObject({ maxEdgePx: 1280, jpegQuality: 0.7 });
  });

  test('queues the other photos when one is unreadable', async () => {
    const app = await createManualApp();
    const unreadablePhoto = buildLibraryPhoto(0, { isUnreadable: true });

    const report = await pickPhotos(app, unreadablePhoto, buildLibraryPhoto(1));

    expect(report).toMatchObject({ unreadable: 1, added: 1 });
  });

  test('makes no copy below 200 MB of free space', async () => {
    const app = await createManualApp();
    app.device.photoFiles.freeByteCount = 150e6;

    const report = await pickPhotos(app, buildLibraryPhoto(0));

    expect(report.storageLow).toBe(1);
    expect(app.device.photoFiles.files.size).toBe(0);
  });

  test('queues the photo when the free space is unknown', async () => {
    const app = await createManualApp();
    app.device.photoFiles.freeByteCount = null;

    expect(await pickPhotos(app, buildLibraryPhoto(0))).toMatchObject({ added: 1 });
  });

  test('leaves no full-size file behind', async () => {
    const app = await createManualApp();

    await pickPhotos(app, buildLibraryPhoto(0), buildLibraryPhoto(1, { isUnreadable: true }));

    expect(app.device.photoSource.temporaryFiles.size).toBe(0);
  });

  test('keeps its files when the app returns to the foreground meanwhile', async () => {
    const app = await createManualApp();
    app.device.photoSource.copyGate.close();
    const picking = pickPhotos(app, ...buildLibraryPhotos(2));
    await waitUntil(() => app.device.photoSource.copyGate.countBlockedCalls() === 1);

    await handleForeground(app.context);
    app.device.photoSource.copyGate.open();

    expect(await picking).toMatchObject({ added: 2 });
  });
});

describe('deduplication', () => {
  test('uses the content when there is no assetId', async () => {
    const app = await createManualApp();
    const photos = [0, 1, 0].map((index) => buildLibraryPhoto(index, { assetId: null }));

    expect(await pickPhotos(app, ...photos)).toMatchObject({ added: 2, duplicate: 1 });
  });

  test('outlives the 24-hour purge', async () => {
    const app = await createManualApp();
    await pickPhotos(app, buildLibraryPhoto(0));
    await sendAndPurge(app);

    expect(await pickPhotos(app, buildLibraryPhoto(0))).toMatchObject({ duplicate: 1, added: 0 });
  });

  test('allows a photo that was deleted before it was sent', async () => {
    const app = await createManualApp();
    await pickPhotos(app, buildLibraryPhoto(0));
    await deleteItem(app.context, 'photos', (await readRows(app, 'photos'))[0].id);

    expect(await pickPhotos(app, buildLibraryPhoto(0))).toMatchObject({ added: 1 });
  });
});

describe('the copy', () => {
  test('is sent as a JPEG part beside the time and coordinates', async () => {
    const app = await createManualApp();
    await addPhotos(app, 1);

    await sendNow(app.context);

    const [copyBytes] = app.device.photoFiles.files.values();
    expect(app.server.requests[0].body).toMatchObject({
      meta: { takenAt: '2026-06-16T06:52:10Z', lat: expect.closeTo(47.5622, 4) },
      file: { contentType: 'image/jpeg', bytes: Buffer.from(copyBytes) },
    });
  });

  test('is stored by file name only, because its directory can move', async () => {
    const app = await createManualApp();

    await addPhotos(app, 1);

    const [{ id, file_name: fileName }] = await readRows(app, 'photos');
    expect(fileName).toBe(`${id}.jpg`);
  });

  test('is sent after a restart', async () => {
    const app = await createManualApp();
    await addPhotos(app, 1);
    await app.restart();

    await sendNow(app.context);

    expect(await readCounts(app, 'photos')).toMatchObject({ sent: 1 });
  });

  test('fails its item alone when the file is missing', async () => {
    const app = await createManualApp();
    await addPhotos(app, 2);
    app.device.photoFiles.files.delete((await readRows(app, 'photos'))[0].file_name);

    await sendNow(app.context);

    expect(await readRows(app, 'photos')).toMatchObject([{ state: 'failed' }, { state: 'sent' }]);
  });

  test('is deleted with its item', async () => {
    const app = await createManualApp();
    await addPhotos(app, 2);
    const [deleted, kept] = await readRows(app, 'photos');

    await deleteItem(app.context, 'photos', deleted.id);

    expect(await app.device.photoFiles.listFileNames()).toEqual([kept.file_name]);
  });

  test('is deleted by the purge', async () => {
    const app = await createManualApp();
    await addPhotos(app, 1);

    await sendAndPurge(app);

    expect(await app.device.photoFiles.listFileNames()).toEqual([]);
  });

  test('is deleted when the app opens, if a crash left it without an item', async () => {
    const app = await createManualApp();
    app.device.photoFiles.files.set('orphan.jpg', new Uint8Array(1));

    await app.open();

    expect(await app.device.photoFiles.listFileNames()).toEqual([]);
  });

  test('cannot be deleted while it is being sent', async () => {
    const app = await createManualApp();
    await addPhotos(app, 1);
    let isDeleted;
    app.server.reply(async ({ body }) => {
      isDeleted = await deleteItem(app.context, 'photos', body.meta.id);
      return 500;
    });

    await sendNow(app.context);

    expect(isDeleted).toBe(false);
    expect(app.device.photoFiles.files.size).toBe(1);
  });
});
