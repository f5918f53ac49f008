import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {COUNT_BADGE_SIZE} from '../../../domain/clustering/pinGeometry';
import {useTheme} from '../../../styles/theme';
import {Icon} from '../../../ui/Icon';
import {Text} from '../../../ui/Text';

const MARK_BADGE_SIZE = 18;

export function PinCountBadge({text}: {text: string}): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.badge,
        styles.count,
        {backgroundColor: colors.accent, borderColor: colors.ring},
      ]}>
      <Text
        variant="small"
        color="onAccent"
        allowFontScaling={false}
        style={styles.countText}>
        {text}
      </Text>
    </View>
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
      style={[
        styles.badge,
        styles.mark,
        styles[mark],
        {backgroundColor: colors.surface},
      ]}>
      {mark === 'favourite' ? (
        <Icon name="heart" size={12} color="accent" />
      ) : (
        <Icon name="checkmark-circle" size={17} color="success" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    borderRadius: COUNT_BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {
    top: 2,
    right: 0,
    minWidth: COUNT_BADGE_SIZE,
    height: COUNT_BADGE_SIZE,
    paddingHorizontal: 4,
    borderWidth: 1.5,
  },
  countText: {fontWeight: '700'},
  mark: {bottom: 5, width: MARK_BADGE_SIZE, height: MARK_BADGE_SIZE},
  favourite: {left: 3},
  seen: {right: 3},
});
