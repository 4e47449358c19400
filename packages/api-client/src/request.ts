import { errorBodySchema } from '@liftbar/types';
import type { z } from 'zod';
import type { ApiAuth } from './api-client';
import { ApiError, NoConnectionError } from './errors';

const TIMEOUT_MS = 10_000;

export interface HttpOptions {
  baseUrl: string;
  auth?: ApiAuth;
  fetch?: (url: string, init: RequestInit) => Promise<Response>;
}

/** Throws when the response is not what this route answers. */
type Reader<Answer> = (response: Response) => Promise<Answer>;

export const json =
  <Answer>(schema: z.ZodType<Answer>): Reader<Answer> =>
  async (response) =>
    schema.parse(await response.json());

export const nothing: Reader<void> = async (response) => {
  if (response.status !== 204) throw new Error('Expected no content');
};

export const csv: Reader<Uint8Array<ArrayBuffer>> = async (response) => {
  if (!response.headers.get('content-type')?.startsWith('text/csv')) {
    throw new Error('Expected a CSV file');
  }
  return new Uint8Array(await response.arrayBuffer());
};

export function createRequester({
  baseUrl,
  auth,
  fetch: send = fetch,
}: HttpOptions) {
  return async <Answer>(
    method: string,
    path: string,
    read: Reader<Answer>,
    content?: object
  ) => {
    const headers: Record<string, string> = {};
    if (auth) headers.authorization = `Bearer ${auth.token}`;
    const isFile = content instanceof Uint8Array;
    if (content)
      headers['content-type'] = isFile ? 'text/csv' : 'application/json';

    // One deadline covers the answer's body too.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
    try {
      const response = await send(baseUrl + path, {
        method,
        headers,
        body: isFile ? Uint8Array.from(content) : JSON.stringify(content),
        signal: deadline.signal,
      });
      if (response.ok) return await read(response);
      const { error } = await json(errorBodySchema)(response);
      if (response.status === 401 && error.code === 'unauthorized')
        auth?.onUnauthorized?.();
      throw new ApiError(response.status, error);
    } catch (cause) {
      throw cause instanceof ApiError
        ? cause
        : new NoConnectionError({ cause });
    } finally {
      clearTimeout(timer);
    }
  };
}
