import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {useTheme} from '../styles/theme';
import {spacing} from '../styles/tokens';
import {Text} from './Text';

interface NumberBadgeProps {
  text: string;
  /** In points. A longer `text` widens the badge. */
  diameter: number;
  style?: StyleProp<ViewStyle>;
}

/** A count or a stop's number on the map. It ignores the system text size, as pins do. */
export function NumberBadge({
  text,
  diameter,
  style,
}: NumberBadgeProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.badge,
        {
          minWidth: diameter,
          height: diameter,
          borderRadius: diameter / 2,
          backgroundColor: colors.accent,
          borderColor: colors.ring,
        },
        style,
      ]}>
      <Text
        variant="small"
        color="onAccent"
        allowFontScaling={false}
        style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {fontWeight: '700'},
});
