import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {
  PLACE_CATEGORIES,
  type PlaceCategory,
} from '../../../domain/place/types';
import {useServices} from '../../../providers/hooks';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {categoriesChanged, selectCategories} from '../../../redux/mapSlice';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Chip} from '../../../ui/Chip';
import {Sheet, type SheetProps} from '../../../ui/overlay/Sheet';
import {CATEGORY_ICONS} from '../../place/categoryIcons';

/** Each choice applies to the map at once. */
export function TypeSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const {t} = useTranslation(['map', 'common']);
  const {device} = useServices();
  const dispatch = useAppDispatch();
  const categories = useAppSelector(selectCategories);

  function toggleCategory(category: PlaceCategory): void {
    device.triggerHaptic();
    dispatch(
      categoriesChanged(
        categories.includes(category)
          ? categories.filter(other => other !== category)
          : [...categories, category],
      ),
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('types.title')}
      subtitle={t('types.subtitle')}>
      <View style={styles.chips}>
        {PLACE_CATEGORIES.map(category => (
          <Chip
            key={category}
            role="checkbox"
            icon={CATEGORY_ICONS[category]}
            label={t(`categories.${category}`)}
            isSelected={categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('types.clear')}
          isDisabled={categories.length === 0}
          onPress={() => dispatch(categoriesChanged([]))}
          style={styles.button}
        />
        <Button
          label={t('common:done')}
          onPress={onClose}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  buttons: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  button: {flexGrow: 1, minWidth: '40%'},
});
