import type {ReactElement} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PlaceEntry} from '../../domain/place/types';
import {useTheme} from '../../styles/theme';
import {spacing} from '../../styles/tokens';
import {AddToRouteButton} from '../route/AddToRouteButton';
import {usePlaceMarks} from '../saved/usePlaceMarks';
import {MarkToggle} from './MarkToggle';

interface PlaceActionsProps {
  place: PlaceEntry;
  onLayout(event: LayoutChangeEvent): void;
}

export function PlaceActions({
  place,
  onLayout,
}: PlaceActionsProps): ReactElement {
  const {t} = useTranslation('place');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const marks = usePlaceMarks(place);
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.divider,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}>
      <MarkToggle
        label={t('favourite')}
        icon="heart"
        activeColor="accent"
        isOn={marks.isFavourite}
        onPress={marks.toggleFavourite}
      />
      <MarkToggle
        label={t('seen')}
        icon="checkmark-circle"
        activeColor="success"
        isOn={marks.isSeen}
        onPress={marks.toggleSeen}
      />
      <View style={styles.routeButton}>
        <AddToRouteButton place={place} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  routeButton: {flex: 1},
});
