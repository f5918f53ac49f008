import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../ui/EmptyState';

export function CrashScreen({onRestart}: {onRestart(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="construct-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{label: t('crash.restart'), onPress: onRestart}}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
