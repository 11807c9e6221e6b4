import { parseRecordingCsv } from './parseRecordingCsv';

const LOCATIONS_HEADER =
  'timestamp_ms,latitude,longitude,altitude_m,speed_ms,heading_deg,accuracy_m';
const LOCATIONS = `${LOCATIONS_HEADER}\r\n2000,48.62,8.21,400,12.5,,5\r\n`;
const MOTION = 'timestamp_ms,accel_x,accel_y,accel_z,gyro_x,gyro_y,gyro_z\n1950,0.5,0,9.75,,,\n';

it('reads an empty cell as a missing value', () => {
  const { fixes, motion } = parseRecordingCsv(LOCATIONS, MOTION);

  expect(fixes).toEqual([
    { t: 2000, lat: 48.62, lon: 8.21, altM: 400, speedMs: 12.5, headingDeg: null, accuracyM: 5 },
  ]);
  expect([motion.accelZ[0], motion.gyroX[0]]).toEqual([9.75, NaN]);
});

it('spans the samples of both files', () => {
  expect(parseRecordingCsv(LOCATIONS, MOTION)).toMatchObject({ startedAt: 1950, endedAt: 2000 });
});

it('names a missing column', () => {
  expect(() => parseRecordingCsv('timestamp_ms,lat\n1,2')).toThrow(
    'locations.csv has no column latitude',
  );
});

it('names the line and the value of a cell that is not a number', () => {
  expect(() => parseRecordingCsv(`${LOCATIONS_HEADER}\n2000,north,8.21,,,,`)).toThrow(
    'locations.csv line 2: latitude "north"',
  );
});
