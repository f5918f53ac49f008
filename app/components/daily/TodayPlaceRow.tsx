import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {PlaceEntry} from '../../domain/place/types';
import {
  selectRequestStatus,
  selectTodayPick,
  todayPlaceRequested,
} from '../../redux/dailySlice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {placeSelected} from '../../redux/selectionSlice';
import {useTheme} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';
import {ClampedText} from '../../ui/ClampedText';
import {Icon} from '../../ui/Icon';
import {Skeleton} from '../../ui/Skeleton';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {useIsLargeText} from '../../ui/useIsLargeText';
import {PlacePhoto} from '../place/PlacePhoto';
import {usePlaceCaption} from '../place/usePlaceCaption';

const PHOTO_SIZE = 72;

function PlaceDescription({place}: {place: PlaceEntry}): ReactElement {
  const {description, languageName} = usePlaceCaption(place);
  return (
    <ClampedText variant="caption" color="textSecondary" numberOfLines={2}>
      {languageName !== null && `${languageName} · `}
      {description}
    </ClampedText>
  );
}

function TodayPicture({
  place,
  isLoading,
}: {
  place: PlaceEntry | undefined;
  isLoading: boolean;
}): ReactElement {
  const {colors} = useTheme();
  if (place) {
    return <PlacePhoto place={place} style={styles.photo} />;
  }
  return isLoading ? (
    <Skeleton width={PHOTO_SIZE} height={PHOTO_SIZE} />
  ) : (
    <View style={[styles.photo, {backgroundColor: colors.accentSoft}]}>
      <Icon name="earth" size={36} color="accent" />
    </View>
  );
}

/** A row of a card that opens today's place, and first picks one if there is none. */
export function TodayPlaceRow(): ReactElement {
  const {t} = useTranslation('daily');
  const isLargeText = useIsLargeText();
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectTodayPick)?.place;
  const requestStatus = useAppSelector(selectRequestStatus);
  const isLoading = !place && requestStatus === 'pending';
  const hasFailed = requestStatus === 'failed';

  function openPlace(): void {
    Keyboard.dismiss();
    dispatch(place ? placeSelected(place) : todayPlaceRequested());
  }

  return (
    <Touchable aria-busy={isLoading} onPress={openPlace} style={styles.row}>
      {!isLargeText && <TodayPicture place={place} isLoading={isLoading} />}
      <View aria-live="polite" style={styles.text}>
        <Text variant="captionStrong" color="accentText">
          {t('today.label')}
        </Text>
        <ClampedText variant="bodyStrong" numberOfLines={2}>
          {place?.title ?? t(isLoading ? 'today.loading' : 'today.invitation')}
        </ClampedText>
        {place ? (
          <PlaceDescription place={place} />
        ) : (
          <Text variant="caption" color={hasFailed ? 'error' : 'textSecondary'}>
            {t(hasFailed ? 'today.failed' : 'today.hint')}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    borderRadius: radii.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {flex: 1},
});
