import type {ReactElement} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {selectIsOnline} from '../../../redux/deviceSlice';
import {useAppSelector} from '../../../redux/hooks';
import {spacing} from '../../../styles/tokens';
import type {PlacesInArea} from '../usePlacesInArea';
import {StatusPill} from './StatusPill';
import {useMapHint} from './useMapHint';

interface MapStatusProps {
  area: PlacesInArea;
  /** Loading has ended and no place is in view. */
  isEmpty: boolean;
  onLayout(event: LayoutChangeEvent): void;
}

/** The offline banner and at most one hint. */
export function MapStatus({
  area,
  isEmpty,
  onLayout,
}: MapStatusProps): ReactElement {
  const {t} = useTranslation('map');
  const isOnline = useAppSelector(selectIsOnline);
  const hint = useMapHint(area, isEmpty);
  return (
    <View aria-live="polite" onLayout={onLayout} style={styles.column}>
      {!isOnline && (
        <StatusPill icon="cloud-offline-outline" message={t('offline')} />
      )}
      {hint && <StatusPill {...hint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    maxWidth: '94%',
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
