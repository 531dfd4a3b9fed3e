import { insertPositionBacklog } from '../../dev/seeding/insertPositionBacklog';
import { recordTrack } from '../../dev/seeding/seedData';
import { SCENARIOS } from '../../dev/scenarios';
import { createTestApp } from '../support/createTestApp';

test('recordTrack stores exactly the given number of positions on each call', async () => {
  const app = await createTestApp();

  await recordTrack(app, 300);
  await recordTrack(app, 42, { seed: 2 });

  expect((await app.loadStatus()).counts.positions.pending).toBe(342);
});

test('insertPositionBacklog stores exactly the given number of positions', async () => {
  const app = await createTestApp();

  await insertPositionBacklog(app, 3001);

  expect((await app.loadStatus()).counts.positions.pending).toBe(3001);
});

test('every scenario has a unique name', () => {
  const names = SCENARIOS.map(({ name }) => name);

  expect(names).toEqual([...new Set(names)]);
});
