import {useRef, useState} from 'react';

import {useAppStore} from '../../../redux/hooks';
import {selectStartCoordinate} from '../../../redux/route/selectors';

export type BuilderOverlay =
  | 'start'
  | 'time'
  | 'timePicker'
  | 'hours'
  | 'addStop'
  | 'menu'
  | 'name'
  | 'replaceWalk';

interface BuilderOverlayState {
  overlay: BuilderOverlay | null;
  setOverlay(overlay: BuilderOverlay | null): void;
  /** Returns a handler that runs `action`, but first asks for a start point if there is none. */
  requireStart(action: () => void): () => void;
  /** Runs the action for which the start point was requested, if any. */
  handleStartPicked(): void;
}

export function useBuilderOverlay(): BuilderOverlayState {
  const {getState} = useAppStore();
  const [overlay, setOverlay] = useState<BuilderOverlay | null>(null);
  const pendingAction = useRef<() => void>(null);
  return {
    overlay,
    setOverlay(nextOverlay) {
      // The picker closes before it reports its place, so closing keeps the action.
      if (nextOverlay !== null) {
        pendingAction.current = null;
      }
      setOverlay(nextOverlay);
    },
    requireStart: action => () => {
      if (selectStartCoordinate(getState())) {
        action();
      } else {
        pendingAction.current = action;
        setOverlay('start');
      }
    },
    handleStartPicked: () => pendingAction.current?.(),
  };
}
