import { randomBytes } from 'node:crypto';

export function generateTestDatabaseName(): string {
  return `trip_recorder_test_${randomBytes(8).toString('hex')}`;
}
