import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useTranslation} from 'react-i18next';

import type {PhotoCredit} from '../../../domain/place/types';
import {useExternalActions} from '../../../providers/useExternalActions';
import {useTheme} from '../../../styles/theme';
import {maxFontScales, radii, sizes, spacing} from '../../../styles/tokens';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';

interface PhotoCreditLabelProps {
  credit: PhotoCredit | null;
  /** Shows the author in full instead of on one line. */
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Links to the photo's file page, if the credit names one. */
export function PhotoCreditLabel({
  credit,
  isExpanded = false,
  style,
}: PhotoCreditLabelProps): ReactElement {
  const {t} = useTranslation('place');
  const {colors} = useTheme();
  const {openUrl} = useExternalActions();
  const text = [credit?.author ?? t('photo.unknownAuthor'), credit?.licenseName]
    .filter(Boolean)
    .join(' · ');
  const filePageUrl = credit?.filePageUrl;
  const label = (
    <View style={[styles.label, {backgroundColor: colors.photoScrim}]}>
      <Text
        variant="small"
        color="onPhoto"
        maxFontSizeMultiplier={
          isExpanded ? maxFontScales.text : maxFontScales.toolbar
        }
        numberOfLines={isExpanded ? 4 : 1}
        ellipsizeMode={isExpanded ? 'tail' : 'middle'}
        style={styles.text}>
        {text}
      </Text>
    </View>
  );
  return filePageUrl ? (
    <Touchable
      role="link"
      aria-label={t('photo.credit', {credit: text})}
      onPress={() => openUrl(filePageUrl)}
      style={[styles.target, style]}>
      {label}
    </Touchable>
  ) : (
    <View style={[styles.target, style]}>{label}</View>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  text: {textAlign: 'center'},
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
