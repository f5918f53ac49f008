import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native-paper';

import type {Cluster} from '../../../domain/clustering/types';
import {useTheme} from '../../../styles/theme';
import {maxFontScales} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Icon} from '../../../ui/Icon';
import type {PlacesInArea} from '../usePlacesInArea';

const ICON_SIZE = 20;
/** Cached and stored places load sooner, so they cause no flicker. */
const SPINNER_DELAY_MS = 250;

interface PlaceListButtonProps {
  area: PlacesInArea;
  clusters: readonly Cluster[];
  onPress(): void;
}

function useSpinnerDelay(isLoading: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isLoading]);
  return isLoading && hasDelayElapsed;
}

/** Counts the places in view, and shows that more are loading. */
export function PlaceListButton({
  area,
  clusters,
  onPress,
}: PlaceListButtonProps): ReactElement | null {
  const {t} = useTranslation('map');
  const {colors} = useTheme();
  const showsSpinner = useSpinnerDelay(area.isLoading);
  const count = clusters.reduce((sum, cluster) => sum + cluster.count, 0);
  if (count === 0 && !showsSpinner) {
    return null;
  }
  const label =
    count === 0
      ? t('list.loading')
      : t(area.isTruncated ? 'list.partialCount' : 'list.count', {count});
  return (
    <Button
      variant="floating"
      isCompact
      maxFontSizeMultiplier={maxFontScales.toolbar}
      leading={
        showsSpinner ? (
          <ActivityIndicator
            aria-hidden
            size={ICON_SIZE}
            color={colors.accent}
          />
        ) : (
          <Icon name="list" size={ICON_SIZE} />
        )
      }
      label={label}
      accessibilityLabel={
        count === 0 ? label : t('list.open', {summary: label})
      }
      onPress={() => count > 0 && onPress()}
    />
  );
}
