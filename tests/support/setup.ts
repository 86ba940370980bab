import 'react-native-gesture-handler/jestSetup';

import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Query results then arrive within the `act` scope of the event that caused them.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

configure({ asyncUtilTimeout: 3000 });
