import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../styles/theme';
import {spacing} from '../styles/tokens';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useIsLargeText} from './useIsLargeText';

const BADGE_SIZE = 96;

interface EmptyStateProps {
  /** Omitted at large text sizes. */
  icon?: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Secondary actions. */
  children?: ReactNode;
}

/** Also shows errors. It does not scroll: put it in a list or a ScrollView. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {icon && !isLargeText && (
        <View style={[styles.badge, {backgroundColor: colors.accentSoft}]}>
          <Icon name={icon} size={44} color="accent" />
        </View>
      )}
      <Text role="heading" variant="sheetTitle" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    padding: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {maxWidth: 320, textAlign: 'center'},
  action: {minWidth: 180, marginTop: spacing.md, paddingHorizontal: spacing.xl},
});
