/** Keeps the port and the path, which can tell two servers apart. */
export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace(/^https?:\/\//, '');
}

export function describeRemovedHeaders(removedCount: number): string {
  return removedCount === 1
    ? 'The extra header of the previous server was removed.'
    : `The ${removedCount}\u00a0extra headers of the previous server were removed.`;
}
