import {TOWN_PLACES} from '../../../test/faults/support/places';
import {
  readTranslatedTexts,
  SPANISH_TEXTS,
  startTranslations,
  startWithRegion,
  translateTown,
} from '../../../test/faults/support/translations';
import {TRANSLATION_TIMEOUT_MS} from './runTranslationJob';

function getSentTexts(app) {
  return app.fake.records.translatedBatches.flatMap(({texts}) => texts);
}

/** Runs `interrupt` once, when the first batch has been saved. */
function runAfterFirstBatch(app, regionId, interrupt) {
  return new Promise(resolve => {
    const unsubscribe = app.translations.subscribe(() => {
      if (app.translations.getCounts(regionId)?.translatedCount > 0) {
        unsubscribe();
        resolve(interrupt());
      }
    });
  });
}

test('translates every summary and reaches done', async () => {
  const {app} = await startWithRegion();
  await translateTown(app);
  expect(await readTranslatedTexts(app)).toEqual(SPANISH_TEXTS);
  expect(app.getRegion()).toMatchObject({
    translateLang: 'es',
    translateState: 'done',
  });
});

test('sends the most notable summaries first', async () => {
  const {app} = await startWithRegion([...TOWN_PLACES].reverse());
  await translateTown(app);
  expect(getSentTexts(app).slice(0, 2)).toEqual([
    TOWN_PLACES[0].extract,
    TOWN_PLACES[3].extract,
  ]);
});

test('in a mixed region it skips the target language and labels each batch', async () => {
  const [first, second] = TOWN_PLACES;
  const {app} = await startWithRegion([first, {...second, lang: 'es'}], 'es');
  await translateTown(app, 'es');
  await translateTown(app, 'fr');
  expect(app.fake.records.translatedBatches).toEqual([
    {texts: [first.extract], sourceLang: 'en', targetLang: 'es'},
    {texts: [first.extract], sourceLang: 'en', targetLang: 'fr'},
    {texts: [second.extract], sourceLang: 'es', targetLang: 'fr'},
  ]);
});

test('a failed summary stays untranslated and is counted', async () => {
  const {app, regionId} = await startWithRegion();
  app.fake.device.setState({failingTranslationTexts: ['Summary 0 ']});
  await translateTown(app);
  expect((await readTranslatedTexts(app))[0]).toBeUndefined();
  expect(app.translations.getCounts(regionId)).toMatchObject({
    translatedCount: 23,
    failedCount: 1,
  });
});

test('a retry sends only the failed summaries', async () => {
  const {app} = await startWithRegion();
  app.fake.device.setState({failingTranslationTexts: ['Summary 5 ']});
  await translateTown(app);
  app.fake.device.setState({failingTranslationTexts: []});
  await translateTown(app);
  expect(getSentTexts(app).slice(24)).toEqual([TOWN_PLACES[5].extract]);
});

test('Cancel stops the job and keeps the finished batches', async () => {
  const {app, regionId} = await startWithRegion();
  const cancelled = runAfterFirstBatch(app, regionId, () =>
    app.translations.cancel(regionId),
  );
  await translateTown(app);
  await cancelled;
  expect(app.getRegion().translateState).toBe('none');
  expect((await readTranslatedTexts(app)).filter(Boolean)).toHaveLength(20);
});

test('a restart resumes without repeating a saved batch', async () => {
  const {app, regionId} = await startWithRegion();
  const restart = runAfterFirstBatch(app, regionId, app.restart);
  await app.translations.translate(regionId, 'es');
  const restartedApp = await restart;
  await startTranslations(restartedApp);
  expect(getSentTexts(restartedApp)).toHaveLength(14);
});

test('an update retranslates only the changed summary', async () => {
  const {app, server} = await startWithRegion();
  await translateTown(app);
  server.editArticle('en', TOWN_PLACES[2].pageId, {extract: 'New text.'});
  await app.updateRegion();
  await app.translations.waitUntilIdle();
  expect(getSentTexts(app).slice(24)).toEqual(['New text.']);
});

test('a translation of an older summary is never shown', async () => {
  const {app} = await startWithRegion();
  await translateTown(app);
  const place = await app.storedPlaces.getPlace({
    ...TOWN_PLACES[0],
    lang: 'en',
  });
  expect(
    await app.translations.getTranslation({...place, summary: 'Newer.'}, 'es'),
  ).toBeNull();
});

test("deleting a region removes its translations and keeps an overlapping region's", async () => {
  const {app} = await startWithRegion();
  const other = await app.downloadRegion('Other');
  await app.translations.translate(other.id, 'es');
  await translateTown(app);
  await app.regions.remove(other.id);
  await app.translations.waitUntilIdle();
  expect(app.fake.disk.listFilePaths('downloads').join()).not.toContain(
    other.id,
  );
  expect(await readTranslatedTexts(app)).toEqual(SPANISH_TEXTS);
});

test('without a model the region becomes unavailable', async () => {
  const {app} = await startWithRegion();
  app.fake.device.setState({translationAvailability: 'unavailable'});
  const restartedApp = await app.restart();
  await startTranslations(restartedApp);
  expect(restartedApp.getRegion().translateState).toBe('unavailable');
});

test.each(['notInstalled', 'unsupported'])(
  'a language that is %s starts no job',
  async status => {
    const {app} = await startWithRegion();
    app.fake.device.setState({translationAvailability: status});
    expect(await translateTown(app)).toEqual({status, sourceLang: 'en'});
    expect(app.getRegion().translateLang).toBeNull();
  },
);

test("translating to the region's own language is not needed", async () => {
  const {app} = await startWithRegion();
  expect(await translateTown(app, 'en')).toEqual({status: 'notNeeded'});
});

test('a write error stops the job, so that it can be continued', async () => {
  const {app} = await startWithRegion();
  app.fake.disk.injectFault = ({name, target}) =>
    name === 'files.writeText' && target.includes('translations')
      ? 'fail'
      : undefined;
  await translateTown(app);
  expect(app.getRegion()).toMatchObject({
    translateLang: 'es',
    translateState: 'none',
  });
});

test('a disk that fills during the job stops it', async () => {
  const {app, regionId} = await startWithRegion();
  void runAfterFirstBatch(app, regionId, () => {
    app.fake.disk.injectFault = ({name}) =>
      name === 'files.writeText' ? 'fail' : undefined;
  });
  await translateTown(app);
  expect(app.getRegion().translateState).toBe('none');
});

test('a translator that never answers stops the job', async () => {
  const {app, clock} = await startWithRegion();
  jest
    .spyOn(app.services.translator, 'translateBatch')
    .mockImplementation(() => {
      setImmediate(() => clock.advanceTime(TRANSLATION_TIMEOUT_MS));
      return new Promise(() => {});
    });
  await translateTown(app);
  expect(app.getRegion().translateState).toBe('none');
});

test("an overlapping region's update retranslates the shared summary", async () => {
  const {app, server} = await startWithRegion();
  await app.downloadRegion('Other');
  await translateTown(app);
  server.editArticle('en', TOWN_PLACES[2].pageId, {extract: 'New text.'});
  await app.updateRegion('Other');
  await app.translations.waitUntilIdle();
  expect((await readTranslatedTexts(app))[2]).toBe('[es] New text.');
});
