import type { HttpClient } from '../ports/httpClient';

export function createFetchHttpClient(fetchResource: typeof fetch): HttpClient {
  return {
    async post({ url, headers, body, signal }) {
      // A followed redirect would let a login page's 200 pass as a confirmation.
      const response = await fetchResource(url, {
        method: 'POST',
        headers,
        body,
        signal,
        redirect: 'manual',
        credentials: 'omit',
      });
      const responseHeaders: Record<string, string> = {};
      response.headers.forEach((value, name) => {
        responseHeaders[name.toLowerCase()] = value;
      });
      return { status: response.status, headers: responseHeaders, bodyText: await response.text() };
    },
  };
}
