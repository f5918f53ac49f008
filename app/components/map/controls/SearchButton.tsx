import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {maxFontScales, radii, sizes, spacing} from '../../../styles/tokens';
import {Icon} from '../../../ui/Icon';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
import {useSurfaceStyle} from '../../../ui/useSurfaceStyle';

/** Looks like the field of the Search screen, which it opens. */
export const SearchButton = memo(function SearchButtonContent(): ReactElement {
  const {t} = useTranslation('map');
  const {openScreen} = useAppNavigation();
  const floatingStyle = useSurfaceStyle('floating');
  return (
    <Touchable
      aria-label={t('search')}
      onPress={() => openScreen('Search')}
      style={[styles.field, floatingStyle]}>
      <Icon name="search" color="textSecondary" />
      <Text
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.title}
        style={styles.placeholder}>
        {t('search')}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.searchField,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  placeholder: {flex: 1},
});
