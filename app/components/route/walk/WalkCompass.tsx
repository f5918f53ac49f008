import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {getCompassPoint} from '../../../domain/geo/compassPoint';
import type {WalkProgress} from '../../../domain/itinerary/walk';
import {useFormatters} from '../../../providers/useFormatters';
import {useTheme} from '../../../styles/theme';
import {maxFontScales, spacing} from '../../../styles/tokens';
import {Icon} from '../../../ui/Icon';
import {Text} from '../../../ui/Text';
import {BearingArrow} from '../../place/BearingArrow';

const DIAL_SIZE = 52;

interface WalkCompassProps {
  progress: WalkProgress | null;
  hasArrived: boolean;
}

/** The arrow and the distance to the destination. Renders nothing while both are unknown. */
export function WalkCompass({
  progress,
  hasArrived,
}: WalkCompassProps): ReactElement | null {
  const {t} = useTranslation('route');
  const {t: tPlace} = useTranslation('place');
  const {colors} = useTheme();
  const {formatDistance} = useFormatters();
  const textProps = {
    maxFontSizeMultiplier: maxFontScales.toolbar,
    style: styles.text,
  };
  if (hasArrived) {
    return (
      <View aria-live="polite" style={styles.compass}>
        <View style={[styles.dial, {backgroundColor: colors.successSoft}]}>
          <Icon name="flag" size={24} color="success" />
        </View>
        <Text variant="captionStrong" color="success" {...textProps}>
          {t('walk.arrived')}
        </Text>
      </View>
    );
  }
  return (
    progress && (
      <View style={styles.compass}>
        <View style={[styles.dial, {backgroundColor: colors.accent}]}>
          <BearingArrow bearing={progress.bearing} size={26} color="onAccent" />
        </View>
        <Text variant="bodyStrong" {...textProps}>
          {formatDistance(progress.distanceM)}
        </Text>
        <Text variant="small" color="textSecondary" {...textProps}>
          {tPlace(`compassPoints.${getCompassPoint(progress.bearing)}`)}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  compass: {maxWidth: '30%', alignItems: 'center'},
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    borderRadius: DIAL_SIZE / 2,
    marginBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {textAlign: 'center'},
});
