import { once } from 'node:events';

import { createApiClient } from '@/services/api/apiClient';

import { respondWith, startLocalServer } from '../support/localServer';

it.each([
  ['token_expired', respondWith(401, { code: 'token_expired', message: 'Sign in again.' })],
  ['invalid_response', respondWith(502, '<html>Bad gateway</html>')],
  ['unreachable', (response) => response.destroy()],
])('rejects with the code %s', async (code, handleRequest) => {
  const { url } = await startLocalServer(handleRequest);

  await expect(createApiClient(url).post('/analyse/text')).rejects.toMatchObject({ code });
});

it('times out a response that is never idle but does not end', async () => {
  const { url } = await startLocalServer((response) => {
    const timer = setInterval(() => response.write(' '), 10);
    response.on('close', () => clearInterval(timer));
  });

  await expect(createApiClient(url, 300).post('/analyse/text')).rejects.toMatchObject({
    code: 'timeout',
  });
});

it('closes the connection when its signal aborts', async () => {
  const controller = new AbortController();
  let closeEvent;
  const { url, requests } = await startLocalServer((response) => {
    closeEvent = once(response, 'close');
    controller.abort();
  });

  const request = createApiClient(url).post('/analyse/text', {}, { signal: controller.signal });

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  await closeEvent;
  expect(requests[0].socket.destroyed).toBe(true);
});
