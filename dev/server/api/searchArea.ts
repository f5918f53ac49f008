import type {Position} from '../dataset/types';
import {
  measureDistance,
  measureEastwardSpan,
  METRES_PER_DEGREE,
} from '../geometry';
import type {ParameterReader} from './ParameterReader';

const MIN_RADIUS_METRES = 10;
const MAX_RADIUS_METRES = 10000;
const DEFAULT_RADIUS_METRES = 500;
const MIN_BOX_SQUARE_METRES = 100;
const MAX_BOX_SQUARE_METRES = 400e6;

interface SearchArea {
  center: Position;
  containsPosition(position: Position): boolean;
}

function parseNumbers(text: string): number[] {
  return text.split('|').map(part => (part.trim() ? Number(part) : NaN));
}

function isValidPosition(lat: number, lon: number): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

function parseCircle(
  text: string,
  radius: number,
  reader: ParameterReader,
): SearchArea {
  const [lat, lon, ...extra] = parseNumbers(text);
  if (extra.length > 0 || !isValidPosition(lat, lon)) {
    throw reader.createError('invalid-coord', 'Invalid coordinate provided');
  }
  const center = {lat, lon};
  return {
    center,
    containsPosition: position =>
      Math.abs(position.lat - lat) * METRES_PER_DEGREE <= radius &&
      measureDistance(center, position) <= radius,
  };
}

function parseBox(text: string, reader: ParameterReader): SearchArea {
  const [north, west, south, east, ...extra] = parseNumbers(text);
  if (
    extra.length > 0 ||
    !isValidPosition(north, west) ||
    !isValidPosition(south, east) ||
    north <= south
  ) {
    throw reader.createError('invalid-bbox', 'Invalid bounding box.');
  }
  const lonSpan = measureEastwardSpan(west, east);
  const center = {lat: (north + south) / 2, lon: west + lonSpan / 2};
  const area =
    (north - south) *
    lonSpan *
    Math.cos((center.lat * Math.PI) / 180) *
    METRES_PER_DEGREE ** 2;
  if (area < MIN_BOX_SQUARE_METRES || area > MAX_BOX_SQUARE_METRES) {
    throw reader.createError('toobig', 'Bounding box is too big');
  }
  return {
    center,
    containsPosition: ({lat, lon}) =>
      lat >= south && lat <= north && measureEastwardSpan(west, lon) <= lonSpan,
  };
}

export function readSearchArea(reader: ParameterReader): SearchArea {
  const radius =
    reader.readStrictInteger('radius', MIN_RADIUS_METRES, MAX_RADIUS_METRES) ??
    DEFAULT_RADIUS_METRES;
  const coord = reader.readString('coord');
  const bbox = reader.readString('bbox');
  const names = `"${reader.prefix}coord" and "${reader.prefix}bbox"`;
  if (coord !== undefined && bbox !== undefined) {
    const text = `The parameters ${names} can not be used together.`;
    throw reader.createError('invalidparammix', text);
  }
  if (coord !== undefined) {
    return parseCircle(coord, radius, reader);
  }
  if (bbox !== undefined) {
    return parseBox(bbox, reader);
  }
  const text = `One of the parameters ${names} is required.`;
  throw reader.createError('missingparam', text);
}
