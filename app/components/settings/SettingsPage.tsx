import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppNavigation} from '../../navigation/useAppNavigation';
import {spacing} from '../../styles/tokens';
import {Screen} from '../../ui/Screen';

interface SettingsPageProps {
  title: string;
  children: ReactNode;
}

/** A scrolling stack screen that Settings opens. */
export function SettingsPage({
  title,
  children,
}: SettingsPageProps): ReactElement {
  const {goBack} = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen title={title} onBack={goBack}>
      <ScrollView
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
