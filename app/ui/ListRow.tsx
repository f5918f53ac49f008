import type {ReactElement, ReactNode} from 'react';
import {type AccessibilityProps, StyleSheet, View} from 'react-native';

import {spacing} from '../styles/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked'
> {
  label: string;
  onPress(): void;
  /** Omitted at large text sizes. */
  icon?: IconName;
  description?: string;
  value?: string;
  hasChevron?: boolean;
  /** Must not handle touches: the whole row is the control. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A row of a ListGroup or of a sheet. */
export function ListRow({
  label,
  onPress,
  icon,
  description,
  value,
  hasChevron = false,
  trailing,
  isDestructive = false,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}>
      {icon && !isLargeText && (
        <Icon
          name={icon}
          size={22}
          color={isDestructive ? 'error' : 'textSecondary'}
        />
      )}
      <View style={styles.content}>
        <View style={styles.labelLine}>
          <Text
            color={isDestructive ? 'error' : 'textPrimary'}
            style={styles.label}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="secondary" color="textSecondary">
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  content: {flex: 1},
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: {flexShrink: 1, fontWeight: '500'},
});
