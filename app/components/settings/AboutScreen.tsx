import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../providers/hooks';
import {spacing} from '../../styles/tokens';
import {ListGroup} from '../../ui/ListGroup';
import {ListRow} from '../../ui/ListRow';
import {Sheet} from '../../ui/overlay/Sheet';
import {Text} from '../../ui/Text';
import {DATA_CREDITS, LIBRARIES} from './credits';
import {InfoRow} from './InfoRow';
import {LinkRow} from './LinkRow';
import {SettingsPage} from './SettingsPage';

const PRIVACY_TOPICS = [
  {name: 'wikipedia', icon: 'book-outline'},
  {name: 'map', icon: 'map-outline'},
  {name: 'usage', icon: 'analytics-outline'},
  {name: 'device', icon: 'lock-closed-outline'},
] as const;

export function AboutScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const {config} = useServices();
  const [isLibrarySheetOpen, setIsLibrarySheetOpen] = useState(false);
  return (
    <SettingsPage title={t('about.title')}>
      <View style={styles.header}>
        <Text role="heading" variant="screenTitle">
          {t('about.appName')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('about.version', {version: config.appVersion})}
        </Text>
      </View>
      <ListGroup title={t('about.privacyTitle')}>
        {PRIVACY_TOPICS.map(({name, icon}) => (
          <InfoRow
            key={name}
            icon={icon}
            title={t(`about.privacy.${name}.title`)}
            message={t(`about.privacy.${name}.message`)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('about.creditsTitle')}>
        {DATA_CREDITS.map(({name, url}) => (
          <LinkRow
            key={name}
            label={t(`about.credits.${name}.title`)}
            description={t(`about.credits.${name}.message`)}
            url={url}
          />
        ))}
        <ListRow
          label={t('about.libraries')}
          hasChevron
          onPress={() => setIsLibrarySheetOpen(true)}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary" style={styles.footnote}>
        {t('about.trademark')}
      </Text>
      <Sheet
        isOpen={isLibrarySheetOpen}
        onClose={() => setIsLibrarySheetOpen(false)}
        title={t('about.libraries')}>
        {LIBRARIES.map(([name, license, repository]) => (
          <LinkRow
            key={name}
            label={name}
            description={license}
            url={`https://github.com/${repository}`}
          />
        ))}
      </Sheet>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  header: {paddingVertical: spacing.sm, alignItems: 'center', gap: spacing.xs},
  footnote: {textAlign: 'center'},
});
