import { once } from 'node:events';
import { createServer } from 'node:http';
import { ApiError, createHttpClient, NoConnectionError } from '.';

let server;
const onUnauthorized = jest.fn();

async function clientOf(handler) {
  server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    auth: { token: 'secret', onUnauthorized },
  });
}

const answering = (status, body) =>
  clientOf((_, response) => response.writeHead(status).end(body));
const refusal = (code, message) => JSON.stringify({ error: { code, message } });

afterEach(() => {
  jest.useRealTimers();
  onUnauthorized.mockClear();
  server.close().closeAllConnections();
});

test('a call carries the token, and search text stays text', async () => {
  const api = await answering(200, '{"members":[],"nextCursor":null}');
  const [[request]] = await Promise.all([
    once(server, 'request'),
    api.listMembers('s', { q: 'a+b&cursor=x', cursor: undefined }),
  ]);
  expect(request.url).toBe('/sites/s/members?q=a%2Bb%26cursor%3Dx');
  expect(request.headers.authorization).toBe('Bearer secret');
});

test('a 403 keeps its reason', async () => {
  const api = await answering(403, refusal('forbidden', 'Not you.'));
  await expect(api.listSites()).rejects.toMatchObject({
    status: 403,
    message: 'Not you.',
  });
});

test('a 401 from our API ends the sign-in', async () => {
  const api = await answering(401, refusal('unauthorized', 'Sign in.'));
  await expect(api.listSites()).rejects.toThrow(ApiError);
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test.each([200, 401, 502, 511])(
  'a portal page with status %i is no connection',
  async (status) => {
    const api = await answering(status, '<html>Hotel Wi-Fi</html>');
    for (const call of [api.listSites, api.removeGate, api.getTemplate]) {
      await expect(call('id')).rejects.toThrow(NoConnectionError);
    }
    expect(onUnauthorized).not.toHaveBeenCalled();
  }
);

test('an answer that stalls halfway is given up after 10 s', async () => {
  const api = await clientOf((_, response) => response.write('{"sites":'));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const failure = api.listSites().catch((error) => error);
  await once(server, 'request');
  jest.advanceTimersByTime(10_000);
  expect(await failure).toBeInstanceOf(NoConnectionError);
});
