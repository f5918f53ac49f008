import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {getArticleUrl} from '../../domain/language';
import type {PlaceEntry} from '../../domain/place/types';
import {useExternalActions} from '../../providers/useExternalActions';
import {sizes, spacing} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import type {Action} from '../../ui/types';

const TEXT_LICENSE_URL = 'https://creativecommons.org/licenses/by-sa/4.0/';

function ExternalLink({label, onPress}: Action): ReactElement {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <Text variant="secondaryStrong" color="accentText" style={styles.label}>
        {label}
      </Text>
      <Icon name="open-outline" size={16} color="accentText" />
    </Touchable>
  );
}

interface PlaceLinksProps {
  entry: PlaceEntry;
  isArticleDeleted: boolean;
}

export function PlaceLinks({
  entry,
  isArticleDeleted,
}: PlaceLinksProps): ReactElement {
  const {t} = useTranslation('place');
  const {openUrl, openDirections} = useExternalActions();
  return (
    <View style={styles.container}>
      <View style={styles.links}>
        {!isArticleDeleted && (
          <ExternalLink
            label={t('readArticle')}
            onPress={() => openUrl(getArticleUrl(entry))}
          />
        )}
        <ExternalLink
          label={t('directions')}
          onPress={() => openDirections(entry)}
        />
      </View>
      <Touchable
        role="link"
        onPress={() => openUrl(TEXT_LICENSE_URL)}
        style={styles.credit}>
        <Text variant="caption" color="textSecondary">
          {t('textCredit')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginTop: -spacing.sm, alignItems: 'flex-start'},
  links: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
  },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: {flexShrink: 1},
  credit: {minHeight: sizes.touchTarget},
});
