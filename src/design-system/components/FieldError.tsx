import type { ReactNode } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../tokens/layout';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text
      role="alert"

      variant="bodySmall"
      color="danger"
      style={{ paddingHorizontal: spacing.xs }}
    >
      {message}
    </Text>
  );
}
