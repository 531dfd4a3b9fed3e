import * as HealthConnect from 'react-native-health-connect';

import { readHealthConnectChanges } from '../../../src/adapters/health/readHealthConnectChanges';
import { buildSession } from '../support/healthConnectRecords';

jest.mock('react-native-health-connect');

const SINCE_MS = Date.UTC(2026, 4, 1);
const BACKFILL_FILTER = { operator: 'after', startTime: '2026-05-01T00:00:00.000Z' };

const library = jest.mocked(HealthConnect);

function setChanges(nextChangesToken: string, fields: object = {}): void {
  library.getChanges.mockResolvedValue({
    upsertionChanges: [],
    hasMore: false,
    changesTokenExpired: false,
    nextChangesToken,
    ...fields,
  });
}

async function readFirstPage(pageToken: string | null) {
  setChanges('first-token');
  library.readRecords.mockResolvedValue({ records: [buildSession('existing')], pageToken });
  return readHealthConnectChanges(null, SINCE_MS);
}

beforeEach(() => jest.resetAllMocks());

test('obtains the changes token before the backfill', async () => {
  await readFirstPage(null);

  expect(library.getChanges.mock.invocationCallOrder[0]).toBeLessThan(
    library.readRecords.mock.invocationCallOrder[0],
  );
});

test('backfills the existing sessions in pages of 10', async () => {
  const page = await readFirstPage('page-2');

  expect(page).toMatchObject({ sourceIds: ['existing'], hasMore: true });
  expect(library.readRecords).toHaveBeenCalledWith('ExerciseSession', {
    timeRangeFilter: BACKFILL_FILTER,
    pageSize: 10,
  });
});

test('resumes a backfill with its page token and its original time range', async () => {
  const { anchor } = await readFirstPage('page-2');

  await readHealthConnectChanges(anchor, SINCE_MS + 60_000);

  expect(library.readRecords.mock.lastCall[1]).toMatchObject({
    pageToken: 'page-2',
    timeRangeFilter: BACKFILL_FILTER,
  });
});

test.each([null, ''])('reads changes after a last page whose token is %j', async (pageToken) => {
  const { anchor } = await readFirstPage(pageToken);

  await readHealthConnectChanges(anchor, SINCE_MS);

  expect(library.getChanges).toHaveBeenLastCalledWith({ changesToken: 'first-token' });
});

test('continues from the next changes token', async () => {
  const backfillPage = await readFirstPage(null);
  setChanges('second-token');
  const changesPage = await readHealthConnectChanges(backfillPage.anchor, SINCE_MS);

  await readHealthConnectChanges(changesPage.anchor, SINCE_MS);

  expect(library.getChanges).toHaveBeenLastCalledWith({ changesToken: 'second-token' });
});

test('lists the changed sessions that are not older than sinceMs', async () => {
  const { anchor } = await readFirstPage(null);
  const sessions = [buildSession('old', { endTime: '2026-04-30T23:00:00Z' }), buildSession('new')];
  setChanges('second-token', { upsertionChanges: sessions.map((record) => ({ record })) });

  expect(await readHealthConnectChanges(anchor, SINCE_MS)).toMatchObject({
    sourceIds: ['new'],
    hasMore: false,
  });
});

test('backfills again with a new token when the changes token has expired', async () => {
  const { anchor } = await readFirstPage(null);
  setChanges('fresh-token');
  library.getChanges.mockResolvedValueOnce({ changesTokenExpired: true, nextChangesToken: '' });

  const page = await readHealthConnectChanges(anchor, SINCE_MS);
  await readHealthConnectChanges(page.anchor, SINCE_MS);

  expect(page.sourceIds).toEqual(['existing']);
  expect(library.getChanges).toHaveBeenLastCalledWith({ changesToken: 'fresh-token' });
});
