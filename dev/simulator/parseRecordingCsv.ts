import { toMotionColumns, type LocationFix, type Recording } from '../../src/analysis/samples';

const LOCATION_COLUMNS =
  'timestamp_ms,latitude,longitude,altitude_m,speed_ms,heading_deg,accuracy_m'.split(',');
const MOTION_COLUMNS = 'timestamp_ms,accel_x,accel_y,accel_z,gyro_x,gyro_y,gyro_z'.split(',');

/** Returns the cells of each row in the order of `columns`. An empty cell is NaN. */
function parseRows(fileName: string, text: string, columns: readonly string[]): number[][] {
  const [header, ...lines] = text.trim().split(/\r\n|\r|\n/);
  const names = header.split(',').map((name) => name.trim());
  const missingColumn = columns.find((column) => !names.includes(column));
  if (missingColumn) throw new Error(`${fileName} has no column ${missingColumn}`);

  return lines.flatMap((line, lineIndex) => {
    if (line.trim() === '') return [];
    const location = `${fileName} line ${lineIndex + 2}`;
    const cells = line.split(',');
    if (cells.length !== names.length) {
      throw new Error(`${location} has ${cells.length} cells; expected ${names.length}`);
    }
    const row = columns.map((column) => {
      const cell = cells[names.indexOf(column)].trim();
      if (cell === '') return NaN;
      if (Number.isNaN(Number(cell)))
        throw new Error(`${location}: ${column} "${cell}" is not a number`);
      return Number(cell);
    });
    // A sample without a timestamp cannot be placed in the recording.
    return Number.isFinite(row[0]) ? [row] : [];
  });
}

const toNullable = (value: number) => (Number.isNaN(value) ? null : value);

/** Parses the `locations.csv` and the optional `motion.csv` of a recording directory. */
export function parseRecordingCsv(locationsCsv: string, motionCsv?: string): Recording {
  const fixes = parseRows('locations.csv', locationsCsv, LOCATION_COLUMNS).map(
    ([t, lat, lon, altM, speedMs, headingDeg, accuracyM]): LocationFix => ({
      t,
      lat,
      lon,
      altM: toNullable(altM),
      speedMs: toNullable(speedMs),
      headingDeg: toNullable(headingDeg),
      accuracyM: toNullable(accuracyM),
    }),
  );
  if (fixes.length === 0) throw new Error('locations.csv has no rows');
  const motionRows =
    motionCsv === undefined ? [] : parseRows('motion.csv', motionCsv, MOTION_COLUMNS);
  const samples = motionRows.map(([t, accelX, accelY, accelZ, gyroX, gyroY, gyroZ]) => ({
    t,
    accelX,
    accelY,
    accelZ,
    gyroX,
    gyroY,
    gyroZ,
  }));
  const times = [...fixes, ...samples].map((sample) => sample.t);
  return {
    startedAt: times.reduce((first, t) => Math.min(first, t)),
    endedAt: times.reduce((last, t) => Math.max(last, t)),
    fixes,
    motion: toMotionColumns(samples),
  };
}
