import { fireEvent, screen } from '@testing-library/react-native';

import type { ServiceContext } from '../../src/services/context';

/** Matches a row of the Queue or of a trip by its badge. */
export const PENDING_ROW = /Pending$/;

export async function findFirstRow(name: RegExp) {
  return (await screen.findAllByRole('button', { name }))[0];
}

/** Jest has no gesture recognizer, so this fires the event that starts a swipe. */
export function swipeRow(row: Awaited<ReturnType<typeof findFirstRow>>): void {
  fireEvent(row, 'swipeableOpenStartDrag', 'left');
}

/** Returns an array that receives the SQL of every later read. */
export function recordQueries({ database }: ServiceContext): string[] {
  const statements: string[] = [];
  const { queryRows } = database;
  database.queryRows = (sql, parameters) => {
    statements.push(sql);
    return queryRows(sql, parameters);
  };
  return statements;
}
