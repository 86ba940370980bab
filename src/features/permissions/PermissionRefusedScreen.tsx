import type { ReactNode } from 'react';

import { Button, Screen, StatusMessage } from '@/design-system';
import { useServices } from '@/providers/ServicesContext';
import type { PermissionName } from '@/services/device/captureTypes';

const STATUS_BY_PERMISSION = {
  camera: { icon: 'camera-off-outline', title: 'Camera access is off' },
  microphone: { icon: 'microphone-off', title: 'Microphone access is off' },
} as const;

interface PermissionRefusedScreenProps {
  title: string;
  permission: PermissionName;
  /** Explains why the permission is needed. */
  message: string;
  /** The way to continue without the permission. */
  alternative: { label: string; onPress: () => void; isLoading?: boolean };
}

export function PermissionRefusedScreen({
  title,
  permission,
  message,
  alternative,
}: PermissionRefusedScreenProps): ReactNode {
  const { permissions } = useServices();
  return (
    <Screen
      title={title}
      footer={
        <>
          <Button {...alternative} />
          <Button variant="text" label="Open Settings" onPress={permissions.openSettings} />
        </>
      }
    >
      <StatusMessage {...STATUS_BY_PERMISSION[permission]} tone="warning" message={message} />
    </Screen>
  );
}
