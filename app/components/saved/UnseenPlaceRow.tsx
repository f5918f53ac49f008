import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlaceEntry} from '../../domain/place/types';
import {IconButton} from '../../ui/IconButton';
import {PlaceRow} from '../place/PlaceRow';
import {usePlaceMarks} from './usePlaceMarks';

export const UnseenPlaceRow = memo(function UnseenPlaceRowContent({
  place,
}: {
  place: PlaceEntry;
}): ReactElement {
  const {t} = useTranslation('saved');
  const {markSeenWithUndo} = usePlaceMarks(place);
  return (
    <PlaceRow
      place={place}
      trailing={
        <IconButton
          icon="checkmark-circle-outline"
          color="textSecondary"
          label={t('unseen.markSeen', {title: place.title})}
          onPress={markSeenWithUndo}
        />
      }
    />
  );
});
