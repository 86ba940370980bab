import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { type ApiSchemas, createRequestConfig, parseResponseBody } from './apiClient';

export type Credentials = ApiSchemas['SignInRequest'];
export type AuthResponse = ApiSchemas['AuthResponse'];

export interface AuthService {
  signUp(credentials: Credentials): Promise<AuthResponse>;
  signIn(credentials: Credentials): Promise<AuthResponse>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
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
    async deleteAccount(token) {
      await client.delete('/auth/account', createRequestConfig({ token }));
    },
  };
}
