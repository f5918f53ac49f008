import * as z from 'zod';

import {type Settings, settingsSchema} from '../../domain/settings/settings';
import type {KeyValueStore} from '../platform/storage';

const SETTINGS_KEY = 'settings';
const FORMAT_VERSION = 1;

/** Returns the stored settings. A missing or invalid field takes its value from `defaults`. */
export async function loadSettings(
  keyValueStore: KeyValueStore,
  defaults: Settings,
): Promise<Settings> {
  const stored = parseObject(await keyValueStore.getItem(SETTINGS_KEY));
  const validFields = Object.entries(settingsSchema.shape)
    .filter(([name, schema]) => schema.safeParse(stored[name]).success)
    .map(([name]) => [name, stored[name]]);
  return {...defaults, ...Object.fromEntries(validFields)};
}

export function saveSettings(
  keyValueStore: KeyValueStore,
  settings: Settings,
): Promise<void> {
  return keyValueStore.setItem(
    SETTINGS_KEY,
    JSON.stringify({formatVersion: FORMAT_VERSION, ...settings}),
  );
}

function parseObject(text: string | null): Record<string, unknown> {
  try {
    return z.record(z.string(), z.unknown()).parse(JSON.parse(text ?? '{}'));
  } catch {
    return {};
  }
}
