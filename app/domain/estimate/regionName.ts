import {groupBy} from '../collections';
import type {PlaceEntry} from '../place/types';
import {compareNotability} from '../ranking/compareNotability';
import {MAX_REGION_NAME_LENGTH} from '../region/limits';

/** Leaves room for the words that a suggested name adds to a title. */
const MAX_TITLE_LENGTH = MAX_REGION_NAME_LENGTH - 20;
const QUALIFIER_PATTERN = /^[^(]+?, ([^,(]+)/;
const MIN_QUALIFIER_COUNT = 3;

/** What a region is named after. */
export interface Namesake {
  name: string;
  /** `name` is that of a town or district, not of a single sight. */
  isArea: boolean;
  /** The name applies while this place is in the region. */
  place: PlaceEntry;
}

/** Removes the qualifier from titles such as "Springfield, Illinois" and "Soho (London)". */
export function getShortTitle(title: string): string {
  const name = title.replace(/(, | \().*$/, '');
  const characters = Array.from(name);
  return characters.length > MAX_TITLE_LENGTH
    ? `${characters.slice(0, MAX_TITLE_LENGTH - 1).join('')}…`
    : name;
}

/** Titles such as "Pantheon, Rome" name the town that a sight stands in. */
function findTownInTitles(places: readonly PlaceEntry[]): Namesake | null {
  const placesByQualifier = groupBy(
    places.filter(({category}) => category !== 'area'),
    ({title}) => QUALIFIER_PATTERN.exec(title)?.[1].trim() ?? '',
  );
  const [town] = [...placesByQualifier]
    .filter(
      ([name, members]) => name !== '' && members.length >= MIN_QUALIFIER_COUNT,
    )
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([name, [place]]) => ({
      place,
      name: getShortTitle(name),
      isArea: true,
    }));
  return town ?? null;
}

/** Prefers the town that `places` are in, then their best-known district, then a sight. */
export function findNamesake(places: readonly PlaceEntry[]): Namesake | null {
  if (places.length === 0) {
    return null;
  }
  const ranked = [...places].sort(compareNotability);
  const area = ranked.find(({category}) => category === 'area');
  const place = area ?? ranked[0];
  return (
    findTownInTitles(ranked) ?? {
      place,
      name: getShortTitle(place.title),
      isArea: area !== undefined,
    }
  );
}
