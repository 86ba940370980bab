import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/ServicesContext';
import type { PermissionName } from '@/services/device/captureTypes';

export type PermissionState = 'pending' | 'granted' | 'refused';

/** Asks for the permission on mount, and checks it again when the user returns from Settings. */
export function usePermission(name: PermissionName): PermissionState {
  const { permissions } = useServices();
  const [state, setState] = useState<PermissionState>('pending');

  useEffect(() => {
    permissions
      .isGranted(name)
      .then((isGranted) => isGranted || permissions.requestPermission(name))
      .then(
        (isGranted) => setState(isGranted ? 'granted' : 'refused'),
        () => setState('refused'),
      );
  }, [permissions, name]);

  useEffect(() => {
    if (state !== 'refused') return;
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await permissions.isGranted(name))) setState('granted');
    });
    return () => subscription.remove();
  }, [permissions, name, state]);

  return state;
}
