import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {getEnclosingBoundingBox} from '../../../domain/geo/boundingBox';
import type {Coordinate, Viewport} from '../../../domain/geo/types';
import type {PlaceEntry} from '../../../domain/place/types';
import {useAppStore} from '../../../redux/hooks';
import {spacing} from '../../../styles/tokens';
import {BaseMap, type BaseMapHandle, CREDITS_HEIGHT} from '../../map/BaseMap';
import {selectInitialCamera} from '../../map/camera/useUserCamera';
import {StatusBarScrim} from '../../map/controls/StatusBarScrim';
import {UserLocationMarker} from '../../map/UserLocationMarker';
import {SightMarkers} from './SightMarkers';
import {type MapStop, StopMarkers} from './StopMarkers';

const MAX_FIT_ZOOM = 16;

interface RouteMapProps {
  stops: readonly MapStop[];
  /** Suggestions, for a map without stops. */
  sights?: readonly PlaceEntry[];
  /** The points to keep in view. With none, the camera stays where it is. */
  focusPoints: readonly Coordinate[];
  /** The camera is fitted again when this or the visible area's size changes, and otherwise follows the user's gestures. */
  focusKey: string;
  /** Of the largest pin, which must stay in view as a whole. */
  pinRadius: number;
  topInset: number;
  bottomInset: number;
  children: ReactNode;
}

/** Fills its parent, behind its siblings. */
export function RouteMap({
  stops,
  sights = [],
  focusPoints,
  focusKey,
  pinRadius,
  topInset,
  bottomInset,
  children,
}: RouteMapProps): ReactElement {
  const {t} = useTranslation('route');
  const store = useAppStore();
  const map = useRef<BaseMapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [initialCamera] = useState(() =>
    focusPoints.length > 0
      ? {center: focusPoints[0], zoom: MAX_FIT_ZOOM - 2}
      : selectInitialCamera(store.getState()),
  );

  const fitFocusPoints = useEffectEvent(() => {
    if (focusPoints.length > 0) {
      const padding = {
        top: topInset + pinRadius + spacing.sm,
        right: pinRadius + spacing.lg,
        bottom: bottomInset + CREDITS_HEIGHT + pinRadius,
        left: pinRadius + spacing.lg,
      };
      map.current?.fitBoundingBox(
        getEnclosingBoundingBox(focusPoints),
        padding,
        MAX_FIT_ZOOM,
      );
    }
  });
  useEffect(
    () => fitFocusPoints(),
    [focusKey, topInset, bottomInset, viewport?.height],
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <BaseMap
        ref={map}
        initialCamera={initialCamera}
        accessibilityLabel={t('mapLabel')}
        bottomInset={bottomInset}
        onViewportChange={setViewport}>
        {children}
        {viewport && <StopMarkers stops={stops} viewport={viewport} />}
        {viewport && <SightMarkers sights={sights} viewport={viewport} />}
        <UserLocationMarker />
      </BaseMap>
      <StatusBarScrim />
    </View>
  );
}
