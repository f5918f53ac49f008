import type {Walk} from '../../../domain/itinerary/types';

export interface WalkPanelProps {
  walk: Walk;
  bottomInset: number;
  onHeightChange(height: number): void;
}
