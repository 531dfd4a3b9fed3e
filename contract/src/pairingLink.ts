export const APP_URL_SCHEME = 'triprecorder';

const PAIRING_LINK_PATTERN = new RegExp(`^${APP_URL_SCHEME}://pair/?(?:\\?([^#]*))?(?:#|$)`, 'i');

export type PairingParameters = { serverUrl: string; token: string };

export function buildPairingLink({ serverUrl, token }: PairingParameters): string {
  return `${APP_URL_SCHEME}://pair?${new URLSearchParams({ url: serverUrl, token }).toString()}`;
}

/** Returns the unvalidated parameters, or null when `link` is not a pairing link. */
export function parsePairingLink(link: string): PairingParameters | null {
  const match = PAIRING_LINK_PATTERN.exec(link.trim());
  if (match === null) {
    return null;
  }
  const query = new URLSearchParams(match[1]);
  return { serverUrl: query.get('url') ?? '', token: query.get('token') ?? '' };
}
