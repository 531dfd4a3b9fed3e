import type { ItemKind } from '../../src/domain/queue';
import { readQueueCounts } from '../../src/storage/queueRepository';
import type { TestApp } from './createTestApp';

export async function readCounts(app: TestApp, kind: ItemKind = 'positions') {
  return (await readQueueCounts(app.context.database))[kind];
}

/** The rows of one kind in insertion order, with their column names. */
export function readRows(app: TestApp, kind: ItemKind = 'positions') {
  return app.context.database.queryRows<Record<string, any>>(
    `SELECT * FROM ${kind} ORDER BY rowid`,
  );
}

export async function readIssueCodes(app: TestApp) {
  return (await app.loadStatus()).issues.map((issue) => issue.code);
}
