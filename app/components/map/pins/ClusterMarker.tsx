import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Pin} from '../../../domain/clustering/types';
import type {PlaceEntry} from '../../../domain/place/types';
import {usePlaceMarks} from '../../saved/usePlaceMarks';
import {PlaceMarker} from '../PlaceMarker';

const MAX_BADGE_COUNT = 999;

interface ClusterMarkerProps {
  pin: Pin;
  /** Receives `pin.place`, since a memoized `pin` can hold outdated members. */
  onPress(place: PlaceEntry): void;
}

function hasEqualAppearance(
  previous: ClusterMarkerProps,
  next: ClusterMarkerProps,
): boolean {
  return (
    previous.onPress === next.onPress &&
    previous.pin.variant === next.pin.variant &&
    previous.pin.label?.width === next.pin.label?.width &&
    previous.pin.place === next.pin.place &&
    previous.pin.count === next.pin.count
  );
}

function ClusterMarkerContent({
  pin: {place, count, variant, label},
  onPress,
}: ClusterMarkerProps): ReactElement {
  const {t} = useTranslation('map');
  const {isFavourite, isSeen} = usePlaceMarks(place);
  const isCluster = count > 1;

  function getAccessibilityLabel(): string {
    const {title} = place;
    if (isCluster) {
      return t('pin.cluster', {title, count: count - 1});
    }
    if (isFavourite) {
      return t(isSeen ? 'pin.favouriteAndSeen' : 'pin.favourite', {title});
    }
    return isSeen ? t('pin.seen', {title}) : title;
  }

  const countText =
    count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
  return (
    <PlaceMarker
      place={place}
      variant={variant}
      label={label}
      badge={isCluster ? countText : undefined}
      isFavourite={isFavourite}
      isSeen={isSeen}
      accessibilityLabel={getAccessibilityLabel()}
      onPress={() => onPress(place)}
    />
  );
}

/** The pin of one place or of a cluster. It re-renders only if it looks different. */
export const ClusterMarker = memo(ClusterMarkerContent, hasEqualAppearance);
