import ipaddr from 'ipaddr.js';
import { z } from 'zod';

export const LOCAL_DOMAINS = ['local', 'lan', 'internal', 'home.arpa'];

const LOCAL_IP_RANGES = ['loopback', 'private', 'uniqueLocal', 'linkLocal', 'carrierGradeNat'];
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const MISTYPED_SCHEME_PATTERN = /^https?(:(?!\/\/|\d)|\/\/)/i;
const HOSTNAME_PATTERN = /^(\[[\da-f:.]+\]|[a-z\d_-]+(\.[a-z\d_-]+)*\.?)$/;
const INVALID_URL_MESSAGE = 'This is not a web address. It looks like https://trips.example.org.';

function isLocalHostname(hostname: string): boolean {
  const bareHostname = hostname.replace(/^\[|\]$|\.$/g, '');
  if (ipaddr.isValid(bareHostname)) {
    return LOCAL_IP_RANGES.includes(ipaddr.process(bareHostname).range());
  }
  return (
    !bareHostname.includes('.') ||
    LOCAL_DOMAINS.some((domain) => bareHostname.endsWith(`.${domain}`))
  );
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(SCHEME_PATTERN.test(text) ? text : `https://${text}`);
  } catch {
    return null;
  }
}

function findTextError(text: string): string | null {
  if (text === '') {
    return 'Enter the address of your server.';
  }
  if (/\s/.test(text)) {
    return 'The address has a space in it.';
  }
  // The phone's URL parser has no punycode support, so it cannot convert such a host name.
  if (/[^!-~]/.test(text)) {
    return 'Use only English letters here. For a name with accents, enter its xn-- form.';
  }
  return MISTYPED_SCHEME_PATTERN.test(text) ? INVALID_URL_MESSAGE : null;
}

function findUrlError(url: URL): string | null {
  if (url.protocol !== 'https:' && url.protocol !== 'http:') {
    return 'The address must start with https://.';
  }
  if (!HOSTNAME_PATTERN.test(url.hostname)) {
    return INVALID_URL_MESSAGE;
  }
  if (url.username !== '' || url.password !== '') {
    return 'Leave the user name and password out of the address.';
  }
  if (url.search !== '' || url.hash !== '') {
    return 'Leave out the part of the address that starts with ? or #.';
  }
  if (url.protocol === 'http:' && !isLocalHostname(url.hostname)) {
    return 'Use https://. Plain http only works for a server on your own network.';
  }
  return null;
}

/**
 * Accepts a server URL as people paste it and outputs it with a scheme and no trailing slash.
 * The messages are shown to the app's user.
 */
export const serverUrlSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    const url = parseUrl(text);
    const message = findTextError(text) ?? (url === null ? INVALID_URL_MESSAGE : findUrlError(url));
    if (url !== null && message === null) {
      return url.origin + url.pathname.replace(/\/+$/, '');
    }
    context.addIssue({ code: 'custom', message: message ?? INVALID_URL_MESSAGE });
    return z.NEVER;
  });
