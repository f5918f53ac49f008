import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../../styles/tokens';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {OverlayTitle} from './OverlayTitle';
import {SheetOverlay} from './SheetOverlay';

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  /**
   * A share of the screen, such as `90%`; `children` then bring their own
   * BottomSheetFlatList. Without it the sheet fits and scrolls its content.
   */
  height?: `${number}%`;
  children: ReactNode;
}

/** A modal sheet with a title and a close button. Its content has no side padding. */
export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  height,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <OverlayTitle numberOfLines={3}>{title}</OverlayTitle>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon="close" label={t('close')} onPress={onClose} />
    </View>
  );
  return (
    <SheetOverlay
      isOpen={isOpen}
      onClose={onClose}
      label={title}
      enableDynamicSizing={!height}
      snapPoints={height && [height]}>
      {height ? (
        <>
          {header}
          {children}
        </>
      ) : (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{paddingBottom: insets.bottom + spacing.lg}}>
          {header}
          {children}
        </BottomSheetScrollView>
      )}
    </SheetOverlay>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-start',
  },
  titles: {flex: 1, paddingTop: spacing.sm},
});
