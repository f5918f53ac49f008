import type {ReactElement, ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppNavigation} from '../../navigation/useAppNavigation';
import {spacing} from '../../styles/tokens';
import {Screen} from '../../ui/Screen';

interface SettingsPageProps {
  title: string;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling stack screen that Settings opens. */
export function SettingsPage({
  title,
  scrollRef,
  children,
}: SettingsPageProps): ReactElement {
  const {goBack} = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen title={title} onBack={goBack}>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom + spacing.xl},
        ]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    gap: spacing.lg,
  },
});
