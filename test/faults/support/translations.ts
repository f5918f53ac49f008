import {type App, startApp} from './startApp';
import {TOWN_PLACES} from './places';

/** Downloads the town and starts the translation manager. */
export async function startWithRegion(places = TOWN_PLACES, lang = 'en') {
  const {app, server, clock} = await startApp(places);
  const {id} = await app.downloadRegion('Town', undefined, lang);
  await startTranslations(app);
  return {app, server, clock, regionId: id};
}

export async function startTranslations(app: App): Promise<void> {
  app.translations.start();
  await app.translations.waitUntilIdle();
}

export async function translateTown(app: App, targetLang = 'es') {
  const result = await app.translations.translate(
    app.getRegion().id,
    targetLang,
  );
  await app.translations.waitUntilIdle();
  return result;
}

/** Returns the translated text of each of TOWN_PLACES. */
export async function readTranslatedTexts(app: App) {
  return Promise.all(
    TOWN_PLACES.map(async ({pageId}) => {
      const place = await app.storedPlaces.getPlace({pageId, lang: 'en'});
      return (await app.translations.getTranslation(place!, 'es'))?.text;
    }),
  );
}

export const SPANISH_TEXTS = TOWN_PLACES.map(({extract}) => `[es] ${extract}`);
