import type { ReactNode } from 'react';

import { spacing } from '../tokens/layout';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="bodySmall"
      color="danger"
      style={{ paddingHorizontal: spacing.xs }}
    >
      {message}
    </Text>
  );
}
