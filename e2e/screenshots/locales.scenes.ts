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
    save(name: string): Promise<void>;
    press(name: string): Promise<void>;
  }>({
    save: ({capture}, provide) =>
      provide(name => capture(`locale-${language}-${name}`)),
    press: ({page}, provide) =>
      provide(name => page.getByRole('button', {name}).last().click()),
  });
  const device = {localeTags: [language]};

  localizedScene(`onboarding in ${language}`, async ({app, save, press}) => {
    await app.launch({isOnboarded: false, device});
    await save('onboarding-purpose');
    await press(t('onboarding:purpose.accept'));
    await save('onboarding-location');
    await press(t('onboarding:location.accept'));
    await save('onboarding-notifications');
  });

  localizedScene(
    `places in ${language}`,
    async ({app, page, server, save, press}) => {
      const regions = [{name: REGION_NAME, bbox: server.dataset.boundingBox}];
      await app.launch({regions, device: {...device, isAirplaneMode: true}});
      await save('map');
      await press(t('map:radar'));
      await save('radar');
      await page
        .getByRole('button', {name: /\d\sm\b/})
        .first()
        .click();
      await save('place');
    },
  );

  localizedScene(
    `regions in ${language}`,
    async ({app, page, server, save, press}) => {
      const regions = [{name: REGION_NAME, bbox: server.dataset.boundingBox}];
      await app.launch({regions, device});
      await openMainTab(page, t('tabs.Saved'));
      await page.getByRole('tab', {name: t('saved:tabs.unseen')}).click();
      await save('saved');
      await openMainTab(page, t('tabs.Regions'));
      await save('regions');
      await press(t('regions:card.actions', {name: REGION_NAME}));
      await save('region-menu');
      await press(t('close'));
      await press(t('regions:downloadRegion'));
      await page.getByText(/≈/).first().waitFor();
      await save('region-picker');
    },
  );

  localizedScene(`route in ${language}`, async ({app, page, save, press}) => {
    await app.launch({device, timeMs: MORNING_MS});
    await openMainTab(page, t('tabs.Route'));
    await save('route-empty');
    await press(t('route:plan.label'));
    await page.getByText(t('route:summary.estimated'), {exact: true}).waitFor();
    await save('route-planned');
    await press(t('route:hours.title'));
    await page.getByRole('radio', {name: t('units.hours', {hours: 2})}).click();
    await save('route-hours');
    await press(t('done'));
    await save('route-over-time');
    await press(t('route:walk.start'));
    await save('walk');
    await press(t('route:walk.here'));
    await save('walk-arrived');
  });

  localizedScene(
    `settings in ${language}`,
    async ({app, page, save, press}) => {
      await app.launch({
        settings: {notifyEnabled: true},
        device: {...device, notificationsPermission: 'granted'},
      });
      await openMainTab(page, t('tabs.Settings'));
      await save('settings');
      await page.getByRole('button', {name: /10:00/}).click();
      await save('time-picker');
      await press(t('cancel'));
      await press(t('settings:clear.row'));
      await save('clear-data');
      await press(t('cancel'));
      await press(t('settings:backup.title'));
      await save('backup');
    },
  );
}
