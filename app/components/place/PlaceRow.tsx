import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Coordinate} from '../../domain/geo/types';
import type {PlaceEntry} from '../../domain/place/types';
import {useAppDispatch} from '../../redux/hooks';
import {placeSelected} from '../../redux/selectionSlice';
import {radii, spacing} from '../../styles/tokens';
import {Card} from '../../ui/Card';
import {ClampedText} from '../../ui/ClampedText';
import {Touchable} from '../../ui/Touchable';
import {PlaceDistance} from './PlaceDistance';
import {PlaceMarkIcons} from './PlaceMarkIcons';
import {PlacePhoto} from './PlacePhoto';
import {usePlaceCaption} from './usePlaceCaption';

export const ROW_PHOTO_SIZE = 68;
/** The window's width divided by the font scale, below which a title's words would break beside the photo. */
const MIN_SCALED_WIDTH_FOR_PHOTO = 180;

interface PlaceRowProps {
  place: PlaceEntry;
  /** Defaults to opening the Place sheet. */
  onPress?(place: PlaceEntry): void;
  /** Inline text that replaces the title. */
  title?: ReactNode;
  /** Inline text that replaces the description. */
  subtitle?: ReactNode;
  /** Where the distance is measured from; defaults to the user's position. */
  origin?: Coordinate;
  /** A control at the end of the row. */
  trailing?: ReactNode;
  /** `plain` is for a row inside a sheet. */
  variant?: 'card' | 'plain';
}

/** Has no outer margins. */
export const PlaceRow = memo(function PlaceRowContent({
  place,
  onPress,
  title = place.title,
  subtitle,
  origin,
  trailing,
  variant = 'card',
}: PlaceRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const {description, languageName} = usePlaceCaption(place);
  const {width, fontScale} = useWindowDimensions();
  const showsPhoto = width / fontScale >= MIN_SCALED_WIDTH_FOR_PHOTO;
  const Container = variant === 'card' ? Card : View;
  return (
    <Container style={styles.row}>
      <Touchable
        onPress={() =>
          onPress ? onPress(place) : dispatch(placeSelected(place))
        }
        style={styles.target}>
        {showsPhoto && <PlacePhoto place={place} style={styles.photo} />}
        <View style={styles.text}>
          <ClampedText variant="bodyStrong" numberOfLines={2}>
            {title}
          </ClampedText>
          <ClampedText
            variant="caption"
            color="textSecondary"
            numberOfLines={subtitle ? 2 : 1}>
            {languageName !== null && `${languageName} · `}
            {subtitle ?? description}
          </ClampedText>
          <PlaceDistance place={place} origin={origin} />
        </View>
        <PlaceMarkIcons place={place} />
      </Touchable>
      {trailing}
    </Container>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  target: {
    flex: 1,
    padding: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  photo: {
    width: ROW_PHOTO_SIZE,
    height: ROW_PHOTO_SIZE,
    borderRadius: radii.thumbnail,
  },
  text: {flex: 1, gap: 1},
});
