import * as z from 'zod';

import {languageCodeSchema} from '../place/placeSchema';

export const RADAR_RADII_M = [500, 1000, 2000, 5000] as const;
export const UNIT_SYSTEMS = ['km', 'mi'] as const;

export const settingsSchema = z.object({
  lang: languageCodeSchema,
  notifyEnabled: z.boolean(),
  /** Local time as HH:mm. */
  notifyTime: z.iso.time({precision: -1}),
  units: z.enum(UNIT_SYSTEMS),
  radarRadiusM: z.literal(RADAR_RADII_M),
  analyticsEnabled: z.boolean(),
  onboardingDone: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];
export type RadarRadius = Settings['radarRadiusM'];

export function createDefaultSettings(lang: string, units: Units): Settings {
  return {
    lang,
    notifyEnabled: false,
    notifyTime: '10:00',
    units,
    radarRadiusM: 1000,
    analyticsEnabled: false,
    onboardingDone: false,
  };
}
