import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { PermissionService } from './captureTypes';

const methodsByName = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
};

export const permissionService: PermissionService = {
  isGranted: async (name) => (await methodsByName[name].get()).granted,
  requestPermission: async (name) => (await methodsByName[name].request()).granted,
  openSettings: () => void Linking.openSettings(),
};
