import { fireEvent, screen } from '@testing-library/react-native';

/** Matches a row of the Queue or of a trip by its badge. */
export const PENDING_ROW = /Pending$/;

export async function findFirstRow(name: RegExp) {
  return (await screen.findAllByRole('button', { name }))[0];
}

/** Jest has no gesture recognizer, so this fires the event that starts a swipe. */
export function swipeRow(row: Awaited<ReturnType<typeof findFirstRow>>): void {
  fireEvent(row, 'swipeableOpenStartDrag', 'left');
}
