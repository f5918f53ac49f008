import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../styles/theme';
import {maxFontScales, sizes, spacing} from '../styles/tokens';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface ScreenProps {
  title: string;
  /** Set on a stack screen, which gets a back chevron and a centred title. */
  onBack?(): void;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** Applies the top inset. The content of a stack screen applies the bottom one. */
export function Screen({
  title,
  onBack,
  headerAction,
  children,
}: ScreenProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {backgroundColor: colors.background, paddingTop: insets.top},
      ]}>
      {onBack ? (
        <View style={styles.stackHeader}>
          <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />
          <Text
            role="heading"
            variant="cardTitle"
            maxFontSizeMultiplier={maxFontScales.title}
            style={styles.stackTitle}>
            {title}
          </Text>
          <View style={styles.stackAction}>{headerAction}</View>
        </View>
      ) : (
        <View style={styles.tabHeader}>
          <Text role="heading" variant="screenTitle" style={styles.tabTitle}>
            {title}
          </Text>
          {headerAction}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  stackHeader: {
    padding: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  stackTitle: {flex: 1, textAlign: 'center'},
  stackAction: {minWidth: sizes.touchTarget},
  tabHeader: {
    minHeight: 60,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tabTitle: {flex: 1},
});
