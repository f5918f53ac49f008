import type {PlaceCategory} from '../../domain/place/types';

/** The Ionicons glyph of each category. */
export const CATEGORY_ICONS = {
  history: 'shield',
  religion: 'flame',
  art: 'color-palette',
  nature: 'leaf',
  building: 'business',
  transport: 'train',
  area: 'map',
  event: 'calendar',
  organisation: 'people',
  other: 'location',
} as const satisfies Record<PlaceCategory, string>;
