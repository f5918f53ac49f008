import {hashText} from '../../domain/hashText';
import type {Region} from '../../domain/region/types';
import {createEmitter} from '../createEmitter';
import {createSerialQueue} from '../createSerialQueue';
import type {Unsubscribe} from '../platform/device';
import {checkLanguages} from './checkLanguages';
import {reconcileTranslations} from './reconcileTranslations';
import {createTranslationStore} from './translationStore';
import type {
  TranslationCounts,
  TranslationDependencies,
  TranslationManager,
} from './types';

/** Covers what translations depend on, and not download progress. */
function getSignature(regions: readonly Region[]): string {
  return JSON.stringify(
    regions.map(region => [
      region.id,
      region.job?.id,
      region.isUsableOffline,
      region.translateLang,
      region.translateState,
    ]),
  );
}

export function createTranslationManager(
  dependencies: TranslationDependencies,
): TranslationManager {
  const {services, regions, storedPlaces} = dependencies;
  const store = createTranslationStore(services.files);
  const countsByRegion = new Map<string, TranslationCounts>();
  const changes = createEmitter();
  const enqueue = createSerialQueue();
  let controller = new AbortController();
  let lastPass = Promise.resolve();
  let signature = '';
  let unsubscribe: Unsubscribe | undefined;

  function setCounts(regionId: string, counts: TranslationCounts): void {
    countsByRegion.set(regionId, counts);
    changes.emit();
  }

  /** Ends the current pass after its batch, and queues one for the new state. */
  function handleRegionsChange(): void {
    const nextSignature = getSignature(regions.getRegions());
    if (nextSignature === signature) {
      return;
    }
    signature = nextSignature;
    controller.abort();
    controller = new AbortController();
    const {signal} = controller;
    lastPass = enqueue(
      () =>
        reconcileTranslations({
          ...dependencies,
          store,
          signal,
          onCounts: setCounts,
        }),
      // The next change or launch repeats a pass that was aborted or failed.
    ).catch(() => undefined);
  }

  async function waitUntilIdle(): Promise<void> {
    let awaitedPass;
    while (awaitedPass !== lastPass) {
      awaitedPass = lastPass;
      await awaitedPass;
    }
  }

  return {
    start() {
      unsubscribe = regions.subscribe(handleRegionsChange);
      handleRegionsChange();
    },
    stop() {
      unsubscribe?.();
      controller.abort();
      return waitUntilIdle();
    },
    waitUntilIdle,
    async translate(regionId, targetLang) {
      const entries = await storedPlaces.getRegionEntries(regionId);
      const result = await checkLanguages(
        services.translator,
        entries,
        targetLang,
      );
      if (result.status === 'started') {
        countsByRegion.delete(regionId);
        await regions.setTranslation(regionId, {
          translateLang: targetLang,
          translateState: 'running',
        });
      }
      return result;
    },
    async cancel(regionId) {
      const region = regions.getRegions().find(({id}) => id === regionId);
      if (region?.translateState === 'running') {
        await regions.setTranslation(regionId, {
          ...region,
          translateState: 'none',
        });
      }
    },
    removeTranslations: regionId =>
      regions.setTranslation(regionId, {
        translateLang: null,
        translateState: 'none',
      }),
    getCounts: regionId => countsByRegion.get(regionId) ?? null,
    async getTranslation(place, preferredLang) {
      const sourceHash = hashText(place.summary);
      const candidates = await Promise.all(
        regions
          .getRegions()
          .filter(({translateLang}) => translateLang !== null)
          .map(({id}) => store.openRegion(id).find(place)),
      );
      const current = candidates.filter(
        translation => translation?.sourceHash === sourceHash,
      );
      return (
        current.find(
          translation => translation?.targetLang === preferredLang,
        ) ??
        current[0] ??
        null
      );
    },
    subscribe: changes.subscribe,
  };
}
