import { createApiClient } from '@/services/api/apiClient';
import { createAuthService } from '@/services/api/authService';

import { startLocalServer } from '../support/localServer';

/** Between the session check's timeout of 4 s and the client's default of 30 s. */
const TEST_TIMEOUT_MS = 20_000;

it(
  'times out a session check whose response is never idle but does not end',
  async () => {
    const { url } = await startLocalServer((response) => {
      const timer = setInterval(() => response.write(' '), 100);
      response.on('close', () => clearInterval(timer));
    });

    const request = createAuthService(createApiClient(url)).verifySession('token');

    await expect(request).rejects.toMatchObject({ code: 'timeout' });
  },
  TEST_TIMEOUT_MS,
);
