import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Walk} from '../../../domain/itinerary/types';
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
import {usePlaceMarks} from '../../saved/usePlaceMarks';

interface StopActions {
  /** The user is within the arrival radius, or has said that they are at the stop. */
  hasArrived: boolean;
  confirmArrival(): void;
  buttons: ButtonProps[];
}

export function useStopActions(
  walk: Walk,
  place: PlaceEntry,
  isNearStop: boolean,
): StopActions {
  const {t} = useTranslation('route');
  const {t: tCommon} = useTranslation();
  const {device} = useServices();
  const {openDirections} = useExternalActions();
  const {isSeen, toggleSeen} = usePlaceMarks(place);
  const dispatch = useAppDispatch();
  const [hasArrived, setHasArrived] = useState(false);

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

  const continueButton: ButtonProps = {
    label: t('walk.continue'),
    onPress: () => dispatch(visitNextStop()),
  };
  function getButtons(): ButtonProps[] {
    if (!hasArrived) {
      return [
        {label: t('walk.skip'), variant: 'secondary', onPress: skipStop},
        {
          label: t('walk.directions'),
          icon: 'navigate',
          onPress: () => openDirections(place),
        },
      ];
    }
    return isSeen
      ? [{...continueButton, icon: 'arrow-forward'}]
      : [
          {...continueButton, variant: 'secondary'},
          {
            label: t('walk.markSeen'),
            icon: 'checkmark-circle',
            onPress: toggleSeen,
          },
        ];
  }

  return {
    hasArrived,
    confirmArrival: () => setHasArrived(true),
    buttons: getButtons(),
  };
}
