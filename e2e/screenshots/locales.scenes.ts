import {createInstance} from 'i18next';

import {resources} from '../../app/locales/resources';
import {openMainTab} from '../support/savedItems';
import {scene} from '../support/scenes';

const MORNING_MS = new Date(2027, 0, 10, 10).getTime();
const REGION_NAME = 'Centre';

// German and French have the longest strings.
for (const language of ['de', 'fr'] as const) {
  const i18n = createInstance({
    resources,
    lng: language,
    defaultNS: 'common',
    initAsync: false,
  });
  void i18n.init();
  const {t} = i18n;

  const localizedScene = scene.extend<{
    captureLocalized(name: string): Promise<void>;
    pressButton(name: string): Promise<void>;
  }>({
    captureLocalized: ({capture}, provide) =>
      provide(name => capture(`locale-${language}-${name}`)),
    pressButton: ({page}, provide) =>
      provide(name => page.getByRole('button', {name}).last().click()),
  });
  const device = {localeTags: [language]};

  localizedScene(
    `onboarding in ${language}`,
    async ({app, captureLocalized, pressButton}) => {
      await app.launch({isOnboarded: false, device});
      await captureLocalized('onboarding-purpose');
      await pressButton(t('onboarding:purpose.accept'));
      await captureLocalized('onboarding-location');
      await pressButton(t('onboarding:location.accept'));
      await captureLocalized('onboarding-notifications');
    },
  );

  localizedScene(
    `places in ${language}`,
    async ({app, page, server, captureLocalized, pressButton}) => {
      const regions = [{name: REGION_NAME, bbox: server.dataset.boundingBox}];
      await app.launch({regions, device: {...device, isAirplaneMode: true}});
      await captureLocalized('map');
      await pressButton(t('map:radar'));
      await captureLocalized('radar');
      await page
        .getByRole('button', {name: /\d\sm\b/})
        .first()
        .click();
      await captureLocalized('place');
    },
  );

  localizedScene(
    `regions in ${language}`,
    async ({app, page, server, captureLocalized, pressButton}) => {
      const regions = [{name: REGION_NAME, bbox: server.dataset.boundingBox}];
      await app.launch({regions, device});
      await openMainTab(page, t('tabs.Saved'));
      await page.getByRole('tab', {name: t('saved:tabs.unseen')}).click();
      await captureLocalized('saved');
      await openMainTab(page, t('tabs.Regions'));
      await captureLocalized('regions');
      await pressButton(t('regions:card.actions', {name: REGION_NAME}));
      await captureLocalized('region-menu');
      await pressButton(t('close'));
      await pressButton(t('regions:downloadRegion'));
      await page.getByText(/≈/).first().waitFor();
      await captureLocalized('region-picker');
    },
  );

  localizedScene(
    `route in ${language}`,
    async ({app, page, captureLocalized, pressButton}) => {
      await app.launch({device, timeMs: MORNING_MS});
      await openMainTab(page, t('tabs.Route'));
      await captureLocalized('route-empty');
      await pressButton(t('route:plan.label'));
      await page
        .getByText(t('route:summary.estimated'), {exact: true})
        .waitFor();
      await captureLocalized('route-planned');
      await pressButton(t('route:hours.title'));
      await page
        .getByRole('radio', {name: t('units.hours', {hours: 2})})
        .click();
      await captureLocalized('route-hours');
      await pressButton(t('done'));
      await captureLocalized('route-over-time');
      await pressButton(t('route:walk.start'));
      await captureLocalized('walk');
      await pressButton(t('route:walk.here'));
      await captureLocalized('walk-arrived');
    },
  );

  localizedScene(
    `settings in ${language}`,
    async ({app, page, captureLocalized, pressButton}) => {
      await app.launch({
        settings: {notifyEnabled: true},
        device: {...device, notificationsPermission: 'granted'},
      });
      await openMainTab(page, t('tabs.Settings'));
      await captureLocalized('settings');
      await page.getByRole('button', {name: /10:00/}).click();
      await captureLocalized('time-picker');
      await pressButton(t('cancel'));
      await pressButton(t('settings:clear.row'));
      await captureLocalized('clear-data');
      await pressButton(t('cancel'));
      await pressButton(t('settings:backup.title'));
      await captureLocalized('backup');
    },
  );
}
