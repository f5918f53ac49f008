import {useEffect, useEffectEvent, useState} from 'react';

import type {PlaceEntry} from '../../domain/place/types';
import {useRuntime} from '../../providers/hooks';
import {selectIsOnline} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';

interface PlacePhotoState {
  /** A local file; null while loading and if there is no photo to show. */
  uri: string | null;
  isLoading: boolean;
}

/** Loads the thumbnail of `place`, and tries again when the connection returns. */
export function usePlacePhoto(place: PlaceEntry): PlacePhotoState {
  const {photos} = useRuntime();
  const isOnline = useAppSelector(selectIsOnline);
  const {photoKey} = place;
  const [result, setResult] = useState<{
    photoKey: string;
    uri: string | null;
  }>();
  const loadThumbnail = useEffectEvent((signal: AbortSignal) =>
    photos.loadThumbnail(place, signal),
  );

  useEffect(() => {
    if (photoKey === null) {
      return undefined;
    }
    const controller = new AbortController();
    void loadThumbnail(controller.signal)
      .catch(() => null)
      .then(uri => {
        if (!controller.signal.aborted) {
          setResult({photoKey, uri});
        }
      });
    return () => controller.abort();
  }, [photoKey, isOnline]);

  if (photoKey === null) {
    return {uri: null, isLoading: false};
  }
  // A recycled row still holds the result for its previous place.
  if (result?.photoKey === photoKey) {
    return {uri: result.uri, isLoading: false};
  }
  const knownUri = photos.getKnownUri(photoKey);
  return {uri: knownUri, isLoading: knownUri === null};
}
