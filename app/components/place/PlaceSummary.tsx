import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {spacing} from '../../styles/tokens';
import {Notice} from '../../ui/Notice';
import {Skeleton} from '../../ui/Skeleton';
import {ArticleText} from './ArticleText';
import {SlowConnectionNotice} from './SlowConnectionNotice';
import {TranslationToggle} from './TranslationToggle';
import type {PlaceDetails} from './usePlaceDetails';
import type {Summary} from './useSummary';

const SKELETON_WIDTHS = ['100%', '96%', '98%', '60%'] as const;

interface PlaceSummaryProps {
  details: PlaceDetails;
  summary: Summary;
}

export function PlaceSummary({
  details,
  summary,
}: PlaceSummaryProps): ReactElement {
  const {t} = useTranslation(['place', 'common']);
  switch (details.status) {
    case 'loading':
      return (
        <View
          role="progressbar"
          aria-label={t('common:loading')}
          style={styles.lines}>
          {SKELETON_WIDTHS.map(width => (
            <Skeleton key={width} width={width} height={15} />
          ))}
        </View>
      );
    case 'slow':
      return <SlowConnectionNotice />;
    case 'offline':
      return (
        <Notice icon="cloud-offline-outline" message={t('summaryOffline')} />
      );
    case 'deleted':
      return <Notice icon="document-outline" message={t('articleDeleted')} />;
    case 'failed':
      return (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={t('summaryFailed')}
          action={{label: t('common:retry'), onPress: details.retry}}
        />
      );
    case 'loaded':
      return summary.text === '' ? (
        <Notice icon="document-text-outline" message={t('noSummary')} />
      ) : (
        <View style={styles.lines}>
          {summary.hasTranslation && <TranslationToggle summary={summary} />}
          {summary.text.split(/\n+/).map((paragraph, index) => (
            <ArticleText key={index} lang={summary.lang}>
              {paragraph}
            </ArticleText>
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({lines: {gap: spacing.sm}});
