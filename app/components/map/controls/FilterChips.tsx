import {memo, type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {MARK_FILTERS} from '../../../domain/clustering/placeFilter';
import {useServices} from '../../../providers/hooks';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {
  markFilterChanged,
  selectCategories,
  selectMarkFilter,
} from '../../../redux/mapSlice';
import {spacing} from '../../../styles/tokens';
import {Chip} from '../../../ui/Chip';
import {TypeSheet} from './TypeSheet';

export const FilterChips = memo(function FilterChipsContent(): ReactElement {
  const {t} = useTranslation('map');
  const {device} = useServices();
  const dispatch = useAppDispatch();
  const markFilter = useAppSelector(selectMarkFilter);
  const count = useAppSelector(selectCategories).length;
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  return (
    <>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}>
        <View
          role="radiogroup"
          aria-label={t('filters.label')}
          style={styles.group}>
          {MARK_FILTERS.map(filter => (
            <Chip
              key={filter}
              role="radio"
              label={t(`filters.${filter}`)}
              isFloating
              isSelected={filter === markFilter}
              onPress={() => {
                device.triggerHaptic();
                dispatch(markFilterChanged(filter));
              }}
            />
          ))}
        </View>
        <Chip
          icon="options-outline"
          label={count === 0 ? t('types.chip') : t('types.chipCount', {count})}
          isFloating
          isSelected={count > 0}
          onPress={() => setIsTypeSheetOpen(true)}
        />
      </ScrollView>
      <TypeSheet
        isOpen={isTypeSheetOpen}
        onClose={() => setIsTypeSheetOpen(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: 6, gap: spacing.sm},
  group: {flexDirection: 'row', gap: spacing.sm},
});
