import type { HttpResponse } from '../domain/requestResult';

export type HttpRequest = {
  url: string;
  headers: Record<string, string>;
  body: Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
};

export interface HttpClient {
  /**
   * Resolves once the whole response body is read, and rejects on a network error or an abort.
   * Never follows a redirect and never sends cookies.
   */
  post(request: HttpRequest): Promise<HttpResponse>;
}
