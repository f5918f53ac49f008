import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getShortTitle} from '../../../domain/estimate/regionName';
import {
  MAX_NAME_LENGTH,
  MIN_STOP_COUNT,
} from '../../../domain/itinerary/limits';
import type {RouteStop} from '../../../domain/itinerary/types';
import {getPlaceKey} from '../../../domain/place/identity';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useFormatters} from '../../../providers/useFormatters';
import {useAppSelector, useAppStore} from '../../../redux/hooks';
import {editDraft, optimizeDraft} from '../../../redux/route/draftThunks';
import {planDraft, type PlanOutcome} from '../../../redux/route/planDraft';
import {
  selectDraftItinerary,
  selectHasUnsavedChanges,
} from '../../../redux/route/selectors';
import {startWalk} from '../../../redux/route/walkThunks';
import {selectDraft, selectWalk} from '../../../redux/routeSlice';
import {showToast} from '../../../ui/toast';
import {useItineraryActions} from '../itineraries/useItineraryActions';
import {type BuilderOverlay, useBuilderOverlay} from './useBuilderOverlay';

export interface RouteBuilder {
  overlay: BuilderOverlay | null;
  setOverlay(overlay: BuilderOverlay | null): void;
  handleStartPicked(): void;
  /** The saved name, or else one made from the first and the last stop. */
  name: string;
  hasEnoughStops: boolean;
  /** The order was optimized, planned, saved or is being walked, and has not changed since. */
  isOrderConfirmed: boolean;
  isPlanning: boolean;
  /** The walk in progress has the draft's stops, in the same order. */
  isWalkResumable: boolean;
  planDay(): void;
  optimizeOrder(): void;
  saveRoute(): void;
  /** Resumes the draft's walk, or starts one. Asks first if another walk is in progress. */
  requestWalk(): void;
  openNewWalk(): void;
}

function getOrderKey(stops: readonly RouteStop[]): string {
  return stops.map(stop => getPlaceKey(stop.place)).join();
}

export function useRouteBuilder(): RouteBuilder {
  const {t} = useTranslation('route');
  const {t: tCommon} = useTranslation();
  const {formatDistance} = useFormatters();
  const {openScreen} = useAppNavigation();
  const {saveDraftAs} = useItineraryActions();
  const {dispatch, getState} = useAppStore();
  const {stops} = useAppSelector(selectDraft);
  const itinerary = useAppSelector(selectDraftItinerary);
  const walk = useAppSelector(selectWalk);
  const isSaved = !useAppSelector(selectHasUnsavedChanges);
  const {overlay, setOverlay, requireStart, handleStartPicked} =
    useBuilderOverlay();
  const [confirmedOrderKey, setConfirmedOrderKey] = useState<string | null>(
    null,
  );
  const [isPlanning, setIsPlanning] = useState(false);

  function confirmOrder(): void {
    setConfirmedOrderKey(getOrderKey(selectDraft(getState()).stops));
  }

  function showUndoToast(message: string): void {
    showToast(message, {
      label: tCommon('undo'),
      onPress: () => dispatch(editDraft({stops})),
    });
  }

  async function planDay(): Promise<void> {
    setIsPlanning(true);
    const outcome = await dispatch(planDraft()).catch((): PlanOutcome => ({
      status: 'loadFailed',
    }));
    setIsPlanning(false);
    if (outcome.status === 'noStart') {
      setOverlay('start');
    } else if (outcome.status === 'loadFailed') {
      showToast(t('plan.loadFailed'), {
        label: tCommon('retry'),
        onPress: planDay,
      });
    } else if (outcome.status !== 'planned') {
      showToast(t(`plan.${outcome.status}`));
    } else if (stops.length > 0) {
      showUndoToast(t('plan.planned', {count: outcome.addedCount}));
    } else {
      confirmOrder();
    }
  }

  function optimizeOrder(): void {
    const savedDistanceM = dispatch(optimizeDraft());
    confirmOrder();
    if (savedDistanceM > 0) {
      showUndoToast(
        t('optimize.shorter', {
          distance: formatDistance(Math.max(10, savedDistanceM)),
        }),
      );
    } else {
      showToast(t('optimize.unchanged'));
    }
  }

  function openNewWalk(): void {
    dispatch(startWalk());
    openScreen('Walk');
  }

  const isWalkResumable =
    walk !== null && getOrderKey(walk.stops) === getOrderKey(stops);
  const titles = stops.map(stop => getShortTitle(stop.place.title));
  const defaultName = t('itinerary.defaultName', {
    first: titles[0],
    last: titles[titles.length - 1],
  });
  return {
    overlay,
    setOverlay,
    handleStartPicked,
    name: itinerary?.name ?? defaultName.slice(0, MAX_NAME_LENGTH).trim(),
    hasEnoughStops: stops.length >= MIN_STOP_COUNT,
    isOrderConfirmed:
      isSaved || isWalkResumable || confirmedOrderKey === getOrderKey(stops),
    isPlanning,
    isWalkResumable,
    planDay: requireStart(planDay),
    optimizeOrder: requireStart(optimizeOrder),
    saveRoute: requireStart(() =>
      itinerary ? saveDraftAs(itinerary.name) : setOverlay('name'),
    ),
    requestWalk: isWalkResumable
      ? () => openScreen('Walk')
      : requireStart(() => (walk ? setOverlay('replaceWalk') : openNewWalk())),
    openNewWalk,
  };
}
