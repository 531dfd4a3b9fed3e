import type { HttpResponse } from '../domain/requestResult';
import type { HttpClient } from '../ports/httpClient';

/** A compressed body can have a positive Content-Length and still decode to an empty string. */
function isBodyMissing({ headers, bodyText }: HttpResponse): boolean {
  return (
    bodyText === '' &&
    Number(headers['content-length']) > 0 &&
    headers['content-encoding'] === undefined
  );
}

export function createFetchHttpClient(fetchResource: typeof fetch): HttpClient {
  return {
    async post({ url, headers, body, signal }) {
      // A followed redirect would let a login page's 200 pass as a confirmation.
      const fetchResponse = await fetchResource(url, {
        method: 'POST',
        headers,
        body,
        signal,
        redirect: 'manual',
        credentials: 'omit',
      });
      const response: HttpResponse = {
        status: fetchResponse.status,
        headers: {},
        bodyText: await fetchResponse.text(),
      };
      fetchResponse.headers.forEach((value, name) => {
        response.headers[name.toLowerCase()] = value;
      });
      // On Android, expo/fetch resolves text() with the bytes received before an abort or a
      // connection reset, so an interrupted login page could pass as an empty 200.
      if (signal.aborted || isBodyMissing(response)) {
        throw new Error(`The body of a response with status ${response.status} is incomplete`);
      }
      return response;
    },
  };
}
