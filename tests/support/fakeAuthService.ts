export const TEST_SESSION = {
  token: 'token-1',
  email: 'user@example.com',
  user: { id: 'user', authSubject: 'user@example.com' },
};

/** Accepts any password. The user id is the part of the email before the "@". */
export function createFakeAuthService() {
  const createSession = async ({ email }) => ({
    token: 'token-2',
    user: { id: email.split('@')[0], authSubject: email },
  });
  return {
    signUp: jest.fn(createSession),
    signIn: jest.fn(createSession),
    signOut: jest.fn(async () => undefined),
    verifySession: jest.fn(async () => undefined),
    deleteAccount: jest.fn(async () => undefined),
    changePassword: jest.fn(async () => undefined),
    requestPasswordReset: jest.fn(async () => undefined),
    confirmPasswordReset: jest.fn(createSession),
  };
}
