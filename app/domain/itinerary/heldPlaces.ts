import type {PlaceEntry} from '../place/types';
import type {Itinerary, RouteDocument} from './types';

export function getItineraryPlaces({
  startPlace,
  stops,
}: Itinerary): PlaceEntry[] {
  return [
    ...(startPlace ? [startPlace] : []),
    ...stops.map(stop => stop.place),
  ];
}

export function getRouteDocumentPlaces({
  draft,
  walk,
}: RouteDocument): PlaceEntry[] {
  return [
    ...(draft.start.kind === 'place' ? [draft.start.place] : []),
    ...[...draft.stops, ...(walk?.stops ?? [])].map(stop => stop.place),
  ];
}
