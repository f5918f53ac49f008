import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../../styles/tokens';
import {Screen} from '../../ui/Screen';
import {DailyPlaceSettings} from '../daily/DailyPlaceSettings';
import {DataSettings} from './DataSettings';
import {ReadingSettings} from './ReadingSettings';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <Screen title={t('title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <ReadingSettings />
        <DailyPlaceSettings />
        <DataSettings />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
    gap: spacing.lg,
  },
});
