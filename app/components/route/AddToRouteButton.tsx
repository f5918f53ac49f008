import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {findStopIndex} from '../../domain/itinerary/draft';
import type {PlaceEntry} from '../../domain/place/types';
import {useAppSelector} from '../../redux/hooks';
import {selectDraft} from '../../redux/routeSlice';
import {maxFontScales} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {useAddStop} from './useAddStop';
import {useRemoveStops} from './useRemoveStops';

export function AddToRouteButton({place}: {place: PlaceEntry}): ReactElement {
  const {t} = useTranslation('route');
  const addStop = useAddStop();
  const removeStops = useRemoveStops();
  const stopIndex = useAppSelector(state =>
    findStopIndex(selectDraft(state).stops, place),
  );
  return stopIndex === -1 ? (
    <Button
      icon="add"
      maxFontSizeMultiplier={maxFontScales.toolbar}
      label={t('add.label')}
      onPress={() => addStop(place)}
    />
  ) : (
    <Button
      variant="secondary"
      icon="checkmark"
      maxFontSizeMultiplier={maxFontScales.toolbar}
      label={t('add.onRoute')}
      accessibilityLabel={t('add.remove')}
      onPress={() => removeStops(stopIndex)}
    />
  );
}
