import {createProjection} from '../geo/mercator';
import type {Camera} from '../geo/types';
import {CLUSTER_RADIUS} from './clusterPlaces';
import type {Cluster} from './types';

/** A step of 1.5 keeps every member within 136 points of the centre. */
const MIN_ZOOM_STEP = 1.5;

/**
 * Returns a camera that splits `cluster`, or null if its members still form
 * one cluster at `maxZoom`.
 */
export function getExpansionCamera(
  {place, getMembers}: Cluster,
  zoom: number,
  maxZoom: number,
): Camera | null {
  const center = {lat: place.lat, lon: place.lon};
  const project = createProjection({center, zoom, width: 0, height: 0});
  const spread = getMembers().reduce((maxDistance, member) => {
    const {x, y} = project(member);
    return Math.max(maxDistance, Math.hypot(x, y));
  }, 0);
  const splitZoom = zoom + Math.log2(CLUSTER_RADIUS / spread);
  if (splitZoom >= maxZoom || zoom >= maxZoom) {
    return null;
  }
  return {
    center,
    zoom: Math.min(maxZoom, Math.max(zoom, splitZoom) + MIN_ZOOM_STEP),
  };
}
