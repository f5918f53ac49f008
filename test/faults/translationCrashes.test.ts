import {launchApp} from './support/startApp';
import {sweepCrashPoints} from './support/sweepCrashPoints';
import {
  readTranslatedTexts,
  SPANISH_TEXTS,
  startTranslations,
  startWithRegion,
} from './support/translations';

test('a translation that is killed at any operation completes after a restart', async () => {
  const {app: firstApp, server} = await startWithRegion();

  const crashPointCount = await sweepCrashPoints({
    server,
    disk: firstApp.fake.disk,
    async run(fake, armCrash) {
      const app = await launchApp(fake);
      await startTranslations(app);
      await app.translations.translate(app.getRegion().id, 'es');
      armCrash();
      await app.translations.waitUntilIdle();
    },
    async verify(fake) {
      const app = await launchApp(fake);
      await startTranslations(app);
      expect(await readTranslatedTexts(app)).toEqual(SPANISH_TEXTS);
    },
  });

  expect(crashPointCount).toBeGreaterThan(0);
});
