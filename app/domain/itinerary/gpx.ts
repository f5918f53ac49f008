import XMLBuilder from 'fast-xml-builder';

import type {Coordinate} from '../geo/types';
import type {Itinerary} from './types';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const DEFAULT_FILE_STEM = 'route';
// At up to 4 bytes per code point, this stays below the 255-byte limit of file names.
const MAX_FILE_STEM_LENGTH = 60;

// eslint-disable-next-line no-control-regex
const CHARACTERS_INVALID_IN_XML = /[\u0000-\u001f\ufffe\uffff]/g;
// The characters that file systems reserve, and those that are special in a file URL.
// eslint-disable-next-line no-control-regex
const CHARACTERS_UNSAFE_IN_FILE_NAME = /[\u0000-\u001f\s/\\:*?"<>|.%#]+/g;

function toXmlText(text: string): string {
  return text.replace(CHARACTERS_INVALID_IN_XML, ' ');
}

// GPX fixes the order of a point's children: time, then name.
function createPoint(
  {lat, lon}: Coordinate,
  name: string,
  time?: string,
): object {
  return {
    '@_lat': lat.toFixed(6),
    '@_lon': (lon === 180 ? -180 : lon).toFixed(6),
    time: time && new Date(time).toISOString(),
    name: toXmlText(name),
  };
}

/** Returns a GPX 1.1 document with one waypoint per stop and one route. `startName` names a start that is not a place. */
export function createGpx(itinerary: Itinerary, startName: string): string {
  const start = {lat: itinerary.startLat, lon: itinerary.startLon};
  const startTitle = itinerary.startPlace?.title ?? startName;
  const name = toXmlText(itinerary.name);
  const stopPoints = itinerary.stops.map(({place, arriveAt}) =>
    createPoint(place, place.title, arriveAt),
  );
  return new XMLBuilder({ignoreAttributes: false, format: true}).build({
    '?xml': {'@_version': '1.0', '@_encoding': 'UTF-8'},
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Wayside',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: {name},
      wpt: stopPoints,
      rte: {
        name,
        rtept: [
          createPoint(start, startTitle, itinerary.startTime),
          ...stopPoints,
          ...(itinerary.returnsToStart ? [createPoint(start, startTitle)] : []),
        ],
      },
    },
  });
}

export function getGpxFileName(itineraryName: string): string {
  const safeName = itineraryName
    .replace(CHARACTERS_UNSAFE_IN_FILE_NAME, ' ')
    .trim();
  const stem = Array.from(safeName).slice(0, MAX_FILE_STEM_LENGTH).join('');
  return `${stem.trim() || DEFAULT_FILE_STEM}.gpx`;
}
