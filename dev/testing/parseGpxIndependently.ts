import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

/** Reads the first track of `text` as GeoJSON, with libraries that the app does not use. */
export function parseGpxIndependently(text: string) {
  const parser = new DOMParser({
    onError: (level, message) => {
      throw new Error(`XML ${level}: ${message}`);
    },
  });
  return gpx(parser.parseFromString(text, 'text/xml')).features[0];
}
