import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {PIN_DIAMETERS} from '../../domain/clustering/pinGeometry';
import type {Pin, PinLabel} from '../../domain/clustering/types';
import {getPlaceKey} from '../../domain/place/identity';
import type {PlaceEntry} from '../../domain/place/types';
import {useServices} from '../../providers/hooks';
import {useTheme} from '../../styles/theme';
import {PhotoPin} from './PhotoPin';
import {PinCountBadge, PinMarkBadge} from './pins/PinBadges';
import {PinTitle} from './pins/PinTitle';
import {SelectionAnimation} from './pins/SelectionAnimation';

/** Room for the badges and the shadow, as Android clips a marker to its layout box. */
const PIN_PADDING = 7;

const Z_INDEXES = {plain: 2, selected: 20};

interface PlaceMarkerProps {
  place: PlaceEntry;
  accessibilityLabel: string;
  /** Unique within the map. Defaults to the place's key. */
  id?: string;
  variant?: Pin['variant'];
  /** A cluster's size or a stop's number. */
  badge?: string;
  label?: PinLabel | null;
  isFavourite?: boolean;
  isSeen?: boolean;
  onPress?(): void;
}

/** A PhotoPin at its place on a BaseMap. */
export function PlaceMarker({
  place,
  accessibilityLabel,
  id = getPlaceKey(place),
  variant = 'photo',
  badge,
  label = null,
  isFavourite = false,
  isSeen = false,
  onPress,
}: PlaceMarkerProps): ReactElement {
  const {map} = useServices();
  const {isDark} = useTheme();
  const [photoLoadCount, setPhotoLoadCount] = useState(0);
  const isSelected = variant === 'selected';
  const zIndex = isSelected ? Z_INDEXES.selected : Z_INDEXES.plain;
  const diameter = PIN_DIAMETERS[variant];
  const appearance = [variant, badge, isFavourite, isSeen, isDark];
  return (
    <>
      {label && (
        <PinTitle
          id={`${id}:title`}
          coordinate={place}
          zIndex={zIndex - 1}
          label={label}
          pinRadius={diameter / 2}
          onPress={onPress}
        />
      )}
      <map.Marker
        id={id}
        coordinate={place}
        zIndex={zIndex}
        accessibilityLabel={accessibilityLabel}
        contentRevision={[...appearance, place.photoKey, photoLoadCount].join()}
        onPress={onPress}>
        <View aria-hidden>
          <SelectionAnimation isSelected={isSelected} style={styles.pin}>
            <PhotoPin
              place={place}
              diameter={diameter}
              isSelected={isSelected}
              onPhotoLoad={() => setPhotoLoadCount(count => count + 1)}
            />
            {badge !== undefined && <PinCountBadge text={badge} />}
            {isFavourite && <PinMarkBadge mark="favourite" />}
            {isSeen && <PinMarkBadge mark="seen" />}
          </SelectionAnimation>
        </View>
      </map.Marker>
    </>
  );
}

const styles = StyleSheet.create({pin: {padding: PIN_PADDING}});
