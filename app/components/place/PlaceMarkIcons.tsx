import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import type {PlaceEntry} from '../../domain/place/types';
import {spacing} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';
import {usePlaceMarks} from '../saved/usePlaceMarks';

export function PlaceMarkIcons({
  place,
}: {
  place: PlaceEntry;
}): ReactElement | null {
  const {t} = useTranslation('place');
  const {isFavourite, isSeen} = usePlaceMarks(place);
  if (!isFavourite && !isSeen) {
    return null;
  }
  return (
    <View style={styles.marks}>
      {isFavourite && (
        <View role="img" aria-label={t('favourite')}>
          <Icon name="heart" color="accent" />
        </View>
      )}
      {isSeen && (
        <View role="img" aria-label={t('seen')}>
          <Icon name="checkmark-circle" color="success" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({marks: {gap: spacing.xs}});
