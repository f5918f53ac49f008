import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_REGION_NAME_LENGTH} from '../../../domain/region/limits';
import {useTheme} from '../../../styles/theme';
import {radii, shadows, sizes, spacing} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Icon} from '../../../ui/Icon';
import {PromptDialog} from '../../../ui/overlay/PromptDialog';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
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
  const [isEditingName, setIsEditingName] = useState(false);
  const {name, estimate, isOnline} = picker;
  const downloadLabel = t(
    isOnline ? 'picker.download' : 'picker.downloadLater',
  );
  return (
    <View
      onLayout={({nativeEvent}) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.panel, {backgroundColor: colors.surface}]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <Touchable
          aria-label={t('picker.editName', {name})}
          onPress={() => setIsEditingName(true)}
          style={[styles.name, {borderColor: colors.divider}]}>
          <View style={styles.nameText}>
            <Text variant="caption" color="textSecondary">
              {t('picker.name')}
            </Text>
            <Text variant="sheetTitle" numberOfLines={1}>
              {name}
            </Text>
          </View>
          <Icon name="pencil" color="textSecondary" />
        </Touchable>
        <EstimateFigures estimate={estimate} lang={picker.lang} />
        <PickerNotices picker={picker} />
      </ScrollView>
      <Button
        icon="cloud-download-outline"
        label={
          estimate.status === 'loading' ? t('picker.estimating') : downloadLabel
        }
        isDisabled={picker.isBlocked}
        isLoading={picker.isStarting || estimate.status === 'loading'}
        onPress={picker.startDownload}
        style={{marginBottom: insets.bottom + spacing.md}}
      />
      <PromptDialog
        isOpen={isEditingName}
        onClose={() => setIsEditingName(false)}
        title={t('picker.nameTitle')}
        label={t('picker.name')}
        initialValue={name}
        maxLength={MAX_REGION_NAME_LENGTH}
        onSubmit={picker.setName}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '56%',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
  },
  content: {gap: spacing.sm},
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
