import {getViewportPoint} from '../geo/mercator';
import type {Point, Viewport} from '../geo/types';
import {getPlaceIdentity} from '../place/identity';
import type {PlaceEntry} from '../place/types';
import {CLUSTER_RADIUS} from './clusterPlaces';
import {createOccupancy} from './createOccupancy';
import {createPinLabel, getLabelRectangle, PIN_DIAMETERS} from './pinGeometry';
import type {Cluster, Pin, PinLayout, Rectangle} from './types';

export const MAX_PIN_COUNT = 60;
export const MAX_FEATURED_PIN_COUNT = 4;
/** Square points of viewport per pin, which leaves the streets readable. */
const AREA_PER_PIN = 11_000;
/** Only this many of the first pins may be featured. */
const FEATURED_CANDIDATE_COUNT = 8;

/** Returns `cluster` without the article or articles about `place`. */
function removeMember(cluster: Cluster, place: PlaceEntry): Cluster {
  const identity = getPlaceIdentity(place);
  return {
    members: cluster.members.filter(
      member => getPlaceIdentity(member) !== identity,
    ),
  };
}

function detachPlace(
  clusters: readonly Cluster[],
  place: PlaceEntry,
  viewport: Viewport,
): Cluster[] {
  const placePoint = getViewportPoint(viewport, place);
  return clusters
    .map(cluster => {
      const {x, y} = getViewportPoint(viewport, cluster.members[0]);
      // Twice the radius, as coordinates differ slightly between languages.
      const isInRange =
        Math.hypot(x - placePoint.x, y - placePoint.y) < 2 * CLUSTER_RADIUS;
      return isInRange ? removeMember(cluster, place) : cluster;
    })
    .filter(({members}) => members.length > 0);
}

/**
 * Gives the most notable `clusters` in `viewport` a pin that overlaps no other
 * pin, label or obstacle, and the rest a dot. `selectedPlace` always has a pin
 * of its own.
 */
export function layOutPins(
  clusters: readonly Cluster[],
  viewport: Viewport,
  obstacles: readonly Rectangle[],
  selectedPlace: PlaceEntry | null,
): PinLayout {
  const {width, height} = viewport;
  const maxPinCount = Math.min(MAX_PIN_COUNT, (width * height) / AREA_PER_PIN);
  const occupancy = createOccupancy(obstacles);
  const pins: Pin[] = [];
  const dots: Cluster[] = [];
  const visibleClusters: Cluster[] = [];
  let featuredCount = 0;

  function addPin(pin: Pin, point: Point): void {
    pins.push(pin);
    occupancy.addCircle(point, PIN_DIAMETERS[pin.variant] / 2);
  }

  function tryAddFeaturedPin({members}: Cluster, point: Point): boolean {
    const label =
      featuredCount < MAX_FEATURED_PIN_COUNT &&
      pins.length < FEATURED_CANDIDATE_COUNT
        ? createPinLabel(members[0].title)
        : null;
    if (label === null) {
      return false;
    }
    const rectangle = getLabelRectangle(point, label);
    const hasRoom =
      rectangle.x >= 0 &&
      rectangle.x + rectangle.width <= width &&
      rectangle.y + rectangle.height <= height &&
      occupancy.isRectangleFree(rectangle) &&
      occupancy.isCircleFree(point, PIN_DIAMETERS.featured / 2);
    if (hasRoom) {
      addPin({members, variant: 'featured', label}, point);
      occupancy.addRectangle(rectangle);
      featuredCount++;
    }
    return hasRoom;
  }

  function tryAddPlainPin({members}: Cluster, point: Point): boolean {
    const variant = members[0].photoKey === null ? 'icon' : 'photo';
    const hasRoom = occupancy.isCircleFree(point, PIN_DIAMETERS[variant] / 2);
    if (hasRoom) {
      addPin({members, variant, label: null}, point);
    }
    return hasRoom;
  }

  if (selectedPlace !== null) {
    const members = [selectedPlace];
    addPin(
      {members, variant: 'selected', label: null},
      getViewportPoint(viewport, selectedPlace),
    );
    visibleClusters.push({members});
  }
  const otherClusters =
    selectedPlace === null
      ? clusters
      : detachPlace(clusters, selectedPlace, viewport);
  for (const cluster of otherClusters) {
    const point = getViewportPoint(viewport, cluster.members[0]);
    const isVisible =
      point.x >= 0 && point.x <= width && point.y >= 0 && point.y <= height;
    if (isVisible) {
      visibleClusters.push(cluster);
    }
    const hasPin =
      isVisible &&
      pins.length < maxPinCount &&
      (tryAddFeaturedPin(cluster, point) || tryAddPlainPin(cluster, point));
    if (!hasPin) {
      dots.push(cluster);
    }
  }
  return {pins, dots, visibleClusters};
}
