import type {Place} from '../place/types';
import type {Itinerary, RouteDocument, RouteStop} from './types';

type PlaceMapper = (place: Place) => Place;

function mapStopPlaces<Stop extends RouteStop>(
  stops: readonly Stop[],
  mapPlace: PlaceMapper,
): Stop[] {
  return stops.map(stop => ({...stop, place: mapPlace(stop.place)}));
}

export function getItineraryPlaces({startPlace, stops}: Itinerary): Place[] {
  return [
    ...(startPlace ? [startPlace] : []),
    ...stops.map(stop => stop.place),
  ];
}

export function getRouteDocumentPlaces({draft, walk}: RouteDocument): Place[] {
  return [
    ...(draft.start.kind === 'place' ? [draft.start.place] : []),
    ...[...draft.stops, ...(walk?.stops ?? [])].map(stop => stop.place),
  ];
}

/** `mapPlace` must return a record of the same article. */
export function mapItineraryPlaces(
  itinerary: Itinerary,
  mapPlace: PlaceMapper,
): Itinerary {
  return {
    ...itinerary,
    startPlace: itinerary.startPlace && mapPlace(itinerary.startPlace),
    stops: mapStopPlaces(itinerary.stops, mapPlace),
  };
}

/** `mapPlace` must return a record of the same article. */
export function mapRouteDocumentPlaces(
  {draft, walk}: RouteDocument,
  mapPlace: PlaceMapper,
): RouteDocument {
  return {
    draft: {
      ...draft,
      start:
        draft.start.kind === 'place'
          ? {kind: 'place', place: mapPlace(draft.start.place)}
          : draft.start,
      stops: mapStopPlaces(draft.stops, mapPlace),
    },
    walk: walk && {...walk, stops: mapStopPlaces(walk.stops, mapPlace)},
  };
}
