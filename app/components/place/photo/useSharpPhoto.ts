import {skipToken, useQuery} from '@tanstack/react-query';

import type {Place} from '../../../domain/place/types';
import {useRuntime} from '../../../providers/hooks';

/** Returns the local URI of the large photo of `place`, once it is available. */
export function useSharpPhoto(place: Place | null): string | null {
  const {photos} = useRuntime();
  const imageUrl = place?.imageUrl;
  const {data: uri} = useQuery({
    queryKey: ['sharpPhoto', imageUrl],
    queryFn: imageUrl
      ? ({signal}) => photos.loadImage(imageUrl, signal)
      : skipToken,
    // The file lives in the cache, which can evict it.
    staleTime: 0,
    gcTime: 0,
  });
  return uri ?? null;
}
