import { wrapDegrees } from '../geo';
import { continueImmediately, forEachChunk } from '../scheduling';
import type { GpsTrack, YieldControl } from '../types';
import { roundTo } from '../units';

const GPX_START =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Legato" xmlns="http://www.topografix.com/GPX/1/1"' +
  ' xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">\n';
/** XML 1.0 cannot hold these, even escaped: most control characters, and lone surrogates. */
const NON_XML_CHARACTERS = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export interface GpxLabels {
  name: string;
  description: string | null;
}

function formatTextElement(name: string, text: string): string {
  const escaped = text
    .replace(NON_XML_CHARACTERS, '\uFFFD')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
  return `<${name}>${escaped}</${name}>\n`;
}

/** toFixed never uses an exponent or the locale's separator, neither of which GPX allows. */
function formatDecimal(value: number, decimalCount: number): string {
  return roundTo(value, decimalCount).toFixed(decimalCount);
}

function formatPoint({ fixes, hasReportedSpeed }: GpsTrack, index: number): string {
  const lat = formatDecimal(fixes.lat[index], 6);
  const lon = formatDecimal(wrapDegrees(roundTo(fixes.lon[index], 6)), 6);
  const altM = fixes.altM[index];
  const elevation = Number.isNaN(altM) ? '' : `<ele>${formatDecimal(altM, 1)}</ele>`;
  const time = `<time>${new Date(fixes.t[index]).toISOString()}</time>`;
  const start = `<trkpt lat="${lat}" lon="${lon}">${elevation}${time}`;
  // A speed that was derived from positions must not pass for a measurement on import.
  if (!hasReportedSpeed) return `${start}</trkpt>\n`;

  const headingDeg = Math.round(fixes.headingDeg[index]) % 360;
  const speed = `<gpxtpx:speed>${formatDecimal(fixes.speedMs[index], 2)}</gpxtpx:speed>`;
  const course = Number.isNaN(headingDeg) ? '' : `<gpxtpx:course>${headingDeg}</gpxtpx:course>`;
  const extension = `<gpxtpx:TrackPointExtension>${speed}${course}</gpxtpx:TrackPointExtension>`;
  return `${start}<extensions>${extension}</extensions></trkpt>\n`;
}

/** Writes GPX 1.1 with one track, which has a segment for each leg between GPS gaps. */
export async function writeGpx(
  track: GpsTrack,
  { name, description }: GpxLabels,
  yieldControl: YieldControl = continueImmediately,
): Promise<string> {
  const parts = [GPX_START, '<trk>\n', formatTextElement('name', name)];
  if (description !== null) parts.push(formatTextElement('desc', description));
  parts.push('<type>driving</type>\n<trkseg>\n');
  const gapIndices = new Set(track.gapIndices);
  await forEachChunk(track.fixes.t.length, yieldControl, ({ start, end }) => {
    const lines: string[] = [];
    for (let index = start; index < end; index++) {
      if (gapIndices.has(index)) lines.push('</trkseg>\n<trkseg>\n');
      lines.push(formatPoint(track, index));
    }
    parts.push(lines.join(''));
  });
  parts.push('</trkseg>\n</trk>\n</gpx>\n');
  return parts.join('');
}
