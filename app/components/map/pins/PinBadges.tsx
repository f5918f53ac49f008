import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {COUNT_BADGE_SIZE} from '../../../domain/clustering/pinGeometry';
import {useTheme} from '../../../styles/theme';
import {Icon} from '../../../ui/Icon';
import {NumberBadge} from '../../../ui/NumberBadge';

const MARK_BADGE_SIZE = 18;

export function PinCountBadge({text}: {text: string}): ReactElement {
  return (
    <NumberBadge text={text} diameter={COUNT_BADGE_SIZE} style={styles.count} />
  );
}

export function PinMarkBadge({
  mark,
}: {
  mark: 'favourite' | 'seen';
}): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.mark, styles[mark], {backgroundColor: colors.surface}]}>
      {mark === 'favourite' ? (
        <Icon name="heart" size={12} color="accent" />
      ) : (
        <Icon name="checkmark-circle" size={17} color="success" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {position: 'absolute', top: 2, right: 0},
  mark: {
    position: 'absolute',
    bottom: 5,
    width: MARK_BADGE_SIZE,
    height: MARK_BADGE_SIZE,
    borderRadius: MARK_BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  favourite: {left: 3},
  seen: {right: 3},
});
