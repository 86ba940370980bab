import type { ReactNode } from 'react';

import { Notice } from '@/design-system';
import { getErrorCode } from '@/services/ServiceError';

const MESSAGES_BY_CODE: Record<string, string> = {
  unreachable: 'Can’t reach the server. Check your connection.',
  timeout: 'The server took too long to answer.',
  invalid_credentials: 'That email and password don’t match.',
  incorrect_password: 'That is not your current password.',
  invalid_reset_code: 'That code is wrong or has expired. Check it, or send a new one.',
  account_deleted: 'This account has been deleted. Your diary is still on this phone.',
  service_unavailable: 'The server is not available. Try again in a few minutes.',
  email_taken: 'There is already an account for this email. Sign in instead.',
  invalid_request: 'The server did not accept that email or password. Check them and try again.',
};

function getErrorMessage(error: Error): string {
  const code = getErrorCode(error);
  // The server's message has the time until the limit resets, from a minute to a day.
  if (code === 'rate_limited') return error.message;
  return MESSAGES_BY_CODE[code ?? ''] ?? 'Something went wrong. Try again in a moment.';
}

export function AuthErrorNotice({ error }: { error: Error | null }): ReactNode {
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      icon={getErrorCode(error) === 'unreachable' ? 'cloud-off-outline' : undefined}
      message={getErrorMessage(error)}
    />
  );
}
