import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Walk} from '../../../domain/itinerary/types';
import type {WalkProgress} from '../../../domain/itinerary/walk';
import type {PlaceEntry} from '../../../domain/place/types';
import {useServices} from '../../../providers/hooks';
import {useExternalActions} from '../../../providers/useExternalActions';
import {useAppDispatch} from '../../../redux/hooks';
import {
  setWalk,
  skipNextStop,
  visitNextStop,
} from '../../../redux/route/walkThunks';
import type {ButtonProps} from '../../../ui/Button';
import {showToast} from '../../../ui/toast';
import type {Action} from '../../../ui/types';
import {usePlaceMarks} from '../../saved/usePlaceMarks';

interface StopActions {
  /** The user is within the arrival radius, or has said that they are at the stop. */
  hasArrived: boolean;
  buttons: ButtonProps[];
  /** Shown as a link, until the arrival. */
  secondaryAction: Action | null;
}

/** `progress` is null while the position is unknown. */
export function useStopActions(
  walk: Walk,
  place: PlaceEntry,
  progress: WalkProgress | null,
): StopActions {
  const {t} = useTranslation('route');
  const {t: tCommon} = useTranslation();
  const {device} = useServices();
  const {openDirections} = useExternalActions();
  const {isSeen, toggleSeen} = usePlaceMarks(place);
  const dispatch = useAppDispatch();
  const [hasArrived, setHasArrived] = useState(false);
  const isNearStop = progress?.hasArrived ?? false;

  // Arrival is not undone by distance: a position drifts indoors, and a large sight is wider than the radius.
  useEffect(() => {
    if (isNearStop && !hasArrived) {
      setHasArrived(true);
      device.triggerHaptic();
    }
  }, [isNearStop, hasArrived, device]);

  function skipStop(): void {
    dispatch(skipNextStop());
    showToast(t('walk.skipped', {title: place.title}), {
      label: tCommon('undo'),
      onPress: () => dispatch(setWalk(walk)),
    });
  }

  if (hasArrived) {
    const continueButton: ButtonProps = {
      label: t('walk.continue'),
      onPress: () => dispatch(visitNextStop()),
    };
    const buttons: ButtonProps[] = isSeen
      ? [{...continueButton, icon: 'arrow-forward'}]
      : [
          {...continueButton, variant: 'secondary'},
          {
            label: t('walk.markSeen'),
            icon: 'checkmark-circle',
            onPress: toggleSeen,
          },
        ];
    return {hasArrived, buttons, secondaryAction: null};
  }

  const skipButton: ButtonProps = {
    label: t('walk.skip'),
    variant: 'secondary',
    onPress: skipStop,
  };
  const arrivalAction = {
    label: t('walk.here'),
    onPress: () => setHasArrived(true),
  };
  const directionsAction = {
    label: t('walk.directions'),
    onPress: () => openDirections(place),
  };
  // Without a position no arrival is detected, so confirming it is the main action.
  return progress === null
    ? {
        hasArrived,
        buttons: [skipButton, {...arrivalAction, icon: 'flag'}],
        secondaryAction: directionsAction,
      }
    : {
        hasArrived,
        buttons: [skipButton, {...directionsAction, icon: 'navigate'}],
        secondaryAction: arrivalAction,
      };
}
