import * as z from 'zod';

import type {Camera} from '../../domain/geo/types';
import {coordinateSchema} from '../../domain/place/placeSchema';
import {MAX_MAP_ZOOM} from '../platform/map';
import type {KeyValueStore} from '../platform/storage';

const CAMERA_KEY = 'lastCamera';

const cameraSchema = z.object({
  center: coordinateSchema,
  zoom: z.number().min(-2).max(MAX_MAP_ZOOM),
});

/** Resolves to null if no valid camera is stored. */
export async function loadCamera(store: KeyValueStore): Promise<Camera | null> {
  try {
    const text = await store.getItem(CAMERA_KEY);
    return text === null ? null : cameraSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function saveCamera(
  store: KeyValueStore,
  camera: Camera,
): Promise<void> {
  return store.setItem(CAMERA_KEY, JSON.stringify(camera));
}
