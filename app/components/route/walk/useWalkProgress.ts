import type {Walk} from '../../../domain/itinerary/types';
import {
  getWalkProgress,
  type WalkProgress,
} from '../../../domain/itinerary/walk';
import {selectPosition} from '../../../redux/deviceSlice';
import {useAppSelector} from '../../../redux/hooks';
import {useCurrentMinuteMs} from '../useCurrentMinuteMs';

/** Returns null while the position is unknown. */
export function useWalkProgress(walk: Walk): WalkProgress | null {
  const position = useAppSelector(selectPosition);
  const nowMs = useCurrentMinuteMs();
  return position && getWalkProgress(walk, position, nowMs);
}
