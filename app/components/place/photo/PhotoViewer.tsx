import type {ReactElement} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Portal} from 'react-native-paper';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PhotoCredit} from '../../../domain/place/types';
import {useTheme} from '../../../styles/theme';
import {durationsMs, spacing} from '../../../styles/tokens';
import {IconButton} from '../../../ui/IconButton';
import {OverlayLayer} from '../../../ui/overlay/OverlayLayer';
import {OverlayTitle} from '../../../ui/overlay/OverlayTitle';
import {Text} from '../../../ui/Text';
import {PhotoCreditLabel} from './PhotoCreditLabel';
import {ZoomableImage} from './ZoomableImage';

interface PhotoViewerProps {
  title: string;
  uris: readonly string[];
  credit: PhotoCredit | null;
  onClose(): void;
}

export function PhotoViewer({
  title,
  uris,
  credit,
  onClose,
}: PhotoViewerProps): ReactElement {
  const {t} = useTranslation('place');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const label = t('photo.label', {title});
  return (
    <Portal>
      <OverlayLayer isOpen onClose={onClose} label={label}>
        <Animated.View
          entering={FadeIn.duration(durationsMs.short)}
          style={[
            styles.viewer,
            {
              backgroundColor: colors.photoBackground,
              paddingTop: insets.top,
              paddingBottom: insets.bottom,
            },
          ]}>
          <StatusBar barStyle="light-content" />
          <View style={styles.header}>
            <OverlayTitle
              variant="bodyStrong"
              color="onPhoto"
              numberOfLines={2}
              style={styles.title}>
              {title}
            </OverlayTitle>
            <IconButton
              icon="close"
              color="onPhoto"
              label={t('photo.close')}
              onPress={onClose}
            />
          </View>
          <ZoomableImage uris={uris} resizeMode="contain" label={label} />
          <View style={styles.footer}>
            <Text variant="caption" color="onPhoto" style={styles.hint}>
              {t('photo.hint')}
            </Text>
            <PhotoCreditLabel credit={credit} isExpanded />
          </View>
        </Animated.View>
      </OverlayLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1},
  header: {
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {flex: 1},
  footer: {padding: spacing.sm, alignItems: 'center'},
  hint: {textAlign: 'center'},
});
