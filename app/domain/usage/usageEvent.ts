import * as z from 'zod';

import {settingsSchema} from '../settings/settings';

const screenNameSchema = z.enum([
  'Onboarding',
  'Map',
  'Regions',
  'Route',
  'Saved',
  'Settings',
  'Search',
  'Radar',
  'RegionPicker',
  'Walk',
  'Backup',
  'About',
]);

/** Everything that can be reported. Each field is an enumeration, so none can carry user data. */
export const usageEventSchema = z.discriminatedUnion('name', [
  z.strictObject({name: z.literal('screen_viewed'), screen: screenNameSchema}),
  z.strictObject({
    name: z.literal('setting_changed'),
    setting: settingsSchema.keyof(),
  }),
  z.strictObject({
    name: z.enum([
      'app_opened',
      'place_opened',
      'notification_opened',
      'map_filter_changed',
      'favourite_added',
      'visit_added',
      'itinerary_saved',
      'walk_started',
      'region_added',
      'region_downloaded',
      'region_failed',
      'region_cancelled',
      'region_deleted',
      'translation_finished',
    ]),
  }),
]);

export type UsageEvent = z.infer<typeof usageEventSchema>;
export type ScreenName = z.infer<typeof screenNameSchema>;
