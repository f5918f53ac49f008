import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import type {Cluster} from '../../../domain/clustering/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {maxFontScales, spacing} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Icon} from '../../../ui/Icon';
import {useLayoutHeight} from '../../../ui/useLayoutHeight';
import {useToastClearance} from '../../../ui/useToastClearance';
import {RouteTray} from '../../route/RouteTray';
import {CREDITS_HEIGHT} from '../BaseMap';
import type {PlacesInArea} from '../usePlacesInArea';
import {LocateButton} from './LocateButton';
import {PlaceListButton} from './PlaceListButton';
import type {LayoutHandlers} from './useControlLayout';

const MemoizedRouteTray = memo(RouteTray);

interface MapFooterProps {
  area: PlacesInArea;
  clusters: readonly Cluster[];
  layoutHandlers: LayoutHandlers;
  onListPress(): void;
  onLocate(): void;
}

export function MapFooter({
  area,
  clusters,
  layoutHandlers,
  onListPress,
  onLocate,
}: MapFooterProps): ReactElement {
  const {t} = useTranslation('map');
  const {openScreen} = useAppNavigation();
  const [height, onLayout] = useLayoutHeight(0);
  useToastClearance(height);
  return (
    <View onLayout={onLayout} style={styles.footer}>
      <View style={styles.buttons}>
        <View onLayout={layoutHandlers.list} style={styles.list}>
          <PlaceListButton
            area={area}
            clusters={clusters}
            onPress={onListPress}
          />
        </View>
        <View onLayout={layoutHandlers.actions} style={styles.actions}>
          <LocateButton onLocate={onLocate} />
          <Button
            variant="floating"
            isCompact
            maxFontSizeMultiplier={maxFontScales.toolbar}
            leading={<Icon name="radio-outline" size={22} color="accentText" />}
            label={t('radar')}
            onPress={() => openScreen('Radar')}
          />
        </View>
      </View>
      <View onLayout={layoutHandlers.tray} style={styles.tray}>
        <MemoizedRouteTray />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    gap: CREDITS_HEIGHT,
    pointerEvents: 'box-none',
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  list: {flexShrink: 1},
  actions: {alignItems: 'flex-end', gap: spacing.md, pointerEvents: 'box-none'},
  tray: {paddingBottom: spacing.sm, pointerEvents: 'box-none'},
});
