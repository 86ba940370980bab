import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { type ApiSchemas, createRequestConfig, parseResponseBody } from './apiClient';

type Credentials = ApiSchemas['SignInRequest'];
export type AuthResponse = ApiSchemas['AuthResponse'];
export type PasswordChange = ApiSchemas['PasswordChangeRequest'];
type PasswordReset = ApiSchemas['PasswordResetConfirmation'];

/** Short, because the app's launch waits for this request. */
const SESSION_CHECK_TIMEOUT_MS = 4000;

export interface AuthService {
  signUp(credentials: Credentials): Promise<AuthResponse>;
  signIn(credentials: Credentials): Promise<AuthResponse>;
  signOut(token: string): Promise<void>;
  /** Changes nothing. Rejects with "token_expired" or "account_deleted" unless `token` is valid. */
  verifySession(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  changePassword(change: PasswordChange, token: string): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  confirmPasswordReset(reset: PasswordReset): Promise<AuthResponse>;
}

const authResponseSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.guid(), authSubject: z.string() }),
});

export function createAuthService(client: AxiosInstance): AuthService {
  async function requestSession(path: string, body: object): Promise<AuthResponse> {
    const response = await client.post(path, body);
    return parseResponseBody(authResponseSchema, response.data);
  }

  return {
    signUp: (credentials) => requestSession('/auth/signup', credentials),
    signIn: (credentials) => requestSession('/auth/signin', credentials),
    async signOut(token) {
      await client.post('/auth/signout', undefined, createRequestConfig({ token }));
    },
    async verifySession(token) {
      const signal = AbortSignal.timeout(SESSION_CHECK_TIMEOUT_MS);
      await client.get('/auth/session', createRequestConfig({ token, signal }));
    },
    async deleteAccount(token) {
      await client.delete('/auth/account', createRequestConfig({ token }));
    },
    async changePassword(change, token) {
      await client.post('/auth/password', change, createRequestConfig({ token }));
    },
    async requestPasswordReset(email) {
      await client.post('/auth/password-reset/request', { email });
    },
    confirmPasswordReset: (reset) => requestSession('/auth/password-reset/confirm', reset),
  };
}
