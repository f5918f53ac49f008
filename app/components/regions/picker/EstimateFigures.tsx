import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getLanguage} from '../../../domain/language';
import {useFormatters} from '../../../providers/useFormatters';
import {maxFontScales, spacing} from '../../../styles/tokens';
import {Skeleton} from '../../../ui/Skeleton';
import {Text} from '../../../ui/Text';
import type {AreaEstimate} from './useAreaEstimate';

interface FigureProps {
  /** Null while loading. */
  value: string | null;
  label: string;
}

function Figure({value, label}: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      {value === null ? (
        <Skeleton width={64} height={18} radius={6} style={styles.skeleton} />
      ) : (
        <Text variant="cardTitle" maxFontSizeMultiplier={maxFontScales.toolbar}>
          {value}
        </Text>
      )}
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.toolbar}>
        {label}
      </Text>
    </View>
  );
}

interface EstimateFiguresProps {
  estimate: AreaEstimate;
  lang: string;
}

export function EstimateFigures({
  estimate: {status, result},
  lang,
}: EstimateFiguresProps): ReactElement {
  const {t} = useTranslation('regions');
  const {formatNumber, formatSize} = useFormatters();

  function getFigure(value: string | undefined): string | null {
    if (value !== undefined) {
      return t('picker.approximately', {value});
    }
    return ['loading', 'slow'].includes(status) ? null : t('picker.unknown');
  }

  // More than two digits would claim a precision that a sample lacks.
  const placeCount = Number(result?.placeCount.toPrecision(2) ?? 0);
  return (
    <View style={styles.figures}>
      <Figure
        value={getFigure(result && formatNumber(placeCount))}
        label={t('picker.places', {count: placeCount})}
      />
      <Figure
        value={getFigure(result && formatSize(result.sizeBytes))}
        label={t('picker.toDownload')}
      />
      <Figure
        value={getLanguage(lang).nativeName}
        label={t('picker.language')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  figure: {flexGrow: 1, minWidth: '31%', alignItems: 'flex-start'},
  skeleton: {marginVertical: 3},
});
