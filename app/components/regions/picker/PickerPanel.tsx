import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_REGION_NAME_LENGTH} from '../../../domain/region/limits';
import {useTheme} from '../../../styles/theme';
import {maxFontScales, sizes, spacing} from '../../../styles/tokens';
import {Icon} from '../../../ui/Icon';
import {MapPanel} from '../../../ui/MapPanel';
import {PromptDialog} from '../../../ui/overlay/PromptDialog';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
import {useIsLargeText} from '../../../ui/useIsLargeText';
import {EstimateFigures} from './EstimateFigures';
import {PickerNotices} from './PickerNotices';
import type {RegionPicker} from './useRegionPicker';

interface PickerPanelProps {
  picker: RegionPicker;
  onHeightChange(height: number): void;
}

export function PickerPanel({
  picker,
  onHeightChange,
}: PickerPanelProps): ReactElement {
  const {t} = useTranslation('regions');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const [isEditingName, setIsEditingName] = useState(false);
  const {name, estimate, isOnline} = picker;
  const downloadLabel = t(
    isOnline ? 'picker.download' : 'picker.downloadLater',
  );
  const isEstimating = estimate.status === 'loading';
  const notices = <PickerNotices picker={picker} />;
  return (
    <>
      <MapPanel
        maxHeight="56%"
        bottomInset={insets.bottom}
        onHeightChange={onHeightChange}
        buttons={[
          {
            icon: 'cloud-download-outline',
            label: isEstimating ? t('picker.estimating') : downloadLabel,
            isDisabled: picker.isBlocked,
            isLoading: picker.isStarting || isEstimating,
            onPress: picker.startDownload,
          },
        ]}>
        {/* Large text makes the panel scroll, which must not hide a warning. */}
        {isLargeText && notices}
        <Touchable
          aria-label={t('picker.editName', {name})}
          onPress={() => setIsEditingName(true)}
          style={[styles.name, {borderColor: colors.divider}]}>
          <View style={styles.nameText}>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={maxFontScales.toolbar}>
              {t('picker.name')}
            </Text>
            <Text variant="sheetTitle" numberOfLines={1}>
              {name}
            </Text>
          </View>
          <Icon name="pencil" color="textSecondary" />
        </Touchable>
        <EstimateFigures estimate={estimate} lang={picker.lang} />
        {!isLargeText && notices}
      </MapPanel>
      <PromptDialog
        isOpen={isEditingName}
        onClose={() => setIsEditingName(false)}
        title={t('picker.nameTitle')}
        label={t('picker.name')}
        initialValue={name}
        maxLength={MAX_REGION_NAME_LENGTH}
        onSubmit={picker.setName}
      />
    </>
  );
}

const styles = StyleSheet.create({
  name: {
    minHeight: sizes.touchTarget,
    paddingBottom: spacing.xs + 2,
    borderBottomWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  nameText: {flex: 1},
});
