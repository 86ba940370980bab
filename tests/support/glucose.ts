import { addMinutes } from 'date-fns/addMinutes';

import { buildTestReading } from './builders';

/** A meter reading at a local time of Friday 8 January 2027. */
export function buildReadingAt(timeOfDay, valueMgDl, fields = {}) {
  return buildTestReading({ takenAt: `2027-01-08T${timeOfDay}`, valueMgDl, ...fields });
}

/** Imported sensor readings, the first of them at the local time `start`. */
export function buildSensorReadings(start, valuesMgDl, intervalMinutes = 5) {
  return valuesMgDl.map((valueMgDl, index) =>
    buildTestReading({
      takenAt: addMinutes(start, index * intervalMinutes),
      valueMgDl,
      source: 'import',
      deviceKind: 'sensor',
    }),
  );
}
