import {createProjection, type Projection} from '../geo/mercator';
import type {Point, Viewport} from '../geo/types';
import {getPlaceIdentity} from '../place/identity';
import type {PlaceEntry} from '../place/types';
import {CLUSTER_RADIUS} from './clusterPlaces';
import {createCluster} from './createCluster';
import {createOccupancy} from './createOccupancy';
import {createPinLabel, getFootprint} from './pinGeometry';
import type {Cluster, Pin, PinLayout, Rectangle} from './types';

export const MAX_PIN_COUNT = 60;
export const MAX_LABEL_COUNT = 4;
/** Square points of viewport per pin, which leaves the streets readable. */
const AREA_PER_PIN = 11_000;
/** Only this many of the first pins may have a label. */
const LABEL_CANDIDATE_COUNT = 12;

/** Returns `cluster` without the article or articles about `place`, or null if none remain. */
function removeMember(cluster: Cluster, place: PlaceEntry): Cluster | null {
  const identity = getPlaceIdentity(place);
  const members = cluster
    .getMembers()
    .filter(member => getPlaceIdentity(member) !== identity);
  return members.length > 0 ? createCluster(members) : null;
}

function detachPlace(
  clusters: readonly Cluster[],
  place: PlaceEntry,
  project: Projection,
): Cluster[] {
  const placePoint = project(place);
  return clusters
    .map(cluster => {
      const {x, y} = project(cluster.place);
      // Twice the radius, as coordinates differ slightly between languages.
      const isInRange =
        Math.hypot(x - placePoint.x, y - placePoint.y) < 2 * CLUSTER_RADIUS;
      return isInRange ? removeMember(cluster, place) : cluster;
    })
    .filter(cluster => cluster !== null);
}

function createPlainPin({place, count, getMembers}: Cluster): Pin {
  // A count badge would hide most of an icon-sized pin.
  const variant = count === 1 && place.photoKey === null ? 'icon' : 'photo';
  return {place, count, getMembers, variant, label: null};
}

/** Only a photo is worth enlarging. */
function createLabelledPin(cluster: Cluster): Pin | null {
  const {title, photoKey} = cluster.place;
  const label = createPinLabel(title);
  const pin = createPlainPin(cluster);
  return (
    label && {
      ...pin,
      label,
      variant: photoKey === null ? pin.variant : 'featured',
    }
  );
}

function containsPoint({width, height}: Viewport, {x, y}: Point): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

function containsRectangle(
  viewport: Viewport,
  {x, y, width, height}: Rectangle,
): boolean {
  return (
    containsPoint(viewport, {x, y}) &&
    containsPoint(viewport, {x: x + width, y: y + height})
  );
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
  const project = createProjection(viewport);
  const occupancy = createOccupancy(obstacles);
  const pins: Pin[] = [];
  const dots: Cluster[] = [];
  const visibleClusters: Cluster[] = [];

  function tryAddPin(pin: Pin, point: Point): boolean {
    const footprint = getFootprint(pin, point);
    const hasRoom =
      footprint.rectangles.every(box => containsRectangle(viewport, box)) &&
      occupancy.isFree(footprint);
    if (hasRoom) {
      pins.push(pin);
      occupancy.add(footprint);
    }
    return hasRoom;
  }

  function tryAddCluster(cluster: Cluster, point: Point): boolean {
    const mayLabel =
      pins.length < LABEL_CANDIDATE_COUNT &&
      pins.filter(pin => pin.label).length < MAX_LABEL_COUNT;
    const labelledPin = mayLabel ? createLabelledPin(cluster) : null;
    return (
      (labelledPin !== null && tryAddPin(labelledPin, point)) ||
      tryAddPin(createPlainPin(cluster), point)
    );
  }

  if (selectedPlace !== null) {
    const pin: Pin = {
      ...createCluster([selectedPlace]),
      variant: 'selected',
      label: null,
    };
    pins.push(pin);
    visibleClusters.push(pin);
    occupancy.add(getFootprint(pin, project(selectedPlace)));
  }
  const otherClusters =
    selectedPlace === null
      ? clusters
      : detachPlace(clusters, selectedPlace, project);
  for (const cluster of otherClusters) {
    const point = project(cluster.place);
    const isVisible = containsPoint(viewport, point);
    if (isVisible) {
      visibleClusters.push(cluster);
    }
    const hasPin =
      isVisible && pins.length < maxPinCount && tryAddCluster(cluster, point);
    if (!hasPin) {
      dots.push(cluster);
    }
  }
  return {pins, dots, visibleClusters};
}
