import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {METRES_PER_MILE} from '../../../common/createFormatters';
import {getBoundingBoxSize} from '../../../domain/geo/boundingBox';
import type {BoundingBox} from '../../../domain/geo/types';
import {useFormatters} from '../../../providers/useFormatters';
import {useAppSelector} from '../../../redux/hooks';
import {selectUnits} from '../../../redux/settingsSlice';
import {useTheme} from '../../../styles/theme';
import {maxFontScales, radii, spacing} from '../../../styles/tokens';
import {IconButton} from '../../../ui/IconButton';
import {Text} from '../../../ui/Text';

/** Each step halves or doubles the area. */
const SCALE_STEP = Math.SQRT2;

interface AreaSizeControlProps {
  bbox: BoundingBox;
  onScale(factor: number): void;
}

/** Shows the size of the area, and resizes it without a gesture. */
export function AreaSizeControl({
  bbox,
  onScale,
}: AreaSizeControlProps): ReactElement {
  const {t} = useTranslation('regions');
  const {colors} = useTheme();
  const {formatNumber} = useFormatters();
  const units = useAppSelector(selectUnits);
  const {widthM, heightM} = getBoundingBoxSize(bbox);

  function formatSide(lengthM: number): string {
    const length = lengthM / (units === 'mi' ? METRES_PER_MILE : 1000);
    return formatNumber(length < 10 ? length : Math.round(length));
  }

  return (
    <View style={styles.control}>
      <View style={[styles.pill, {backgroundColor: colors.inverseSurface}]} />
      <IconButton
        icon="remove"
        color="onInverseSurface"
        label={t('picker.shrink')}
        onPress={() => onScale(1 / SCALE_STEP)}
      />
      <Text
        aria-live="polite"
        variant="secondaryStrong"
        color="onInverseSurface"
        maxFontSizeMultiplier={maxFontScales.toolbar}>
        {t(`picker.size.${units}`, {
          width: formatSide(widthM),
          height: formatSide(heightM),
        })}
      </Text>
      <IconButton
        icon="add"
        color="onInverseSurface"
        label={t('picker.enlarge')}
        onPress={() => onScale(SCALE_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {flexDirection: 'row', alignItems: 'center'},
  pill: {
    ...StyleSheet.absoluteFill,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
