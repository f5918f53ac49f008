import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../styles/theme';
import {radii, spacing} from '../../../styles/tokens';
import {Icon} from '../../../ui/Icon';
import {Text} from '../../../ui/Text';
import {useSurfaceStyle} from '../../../ui/useSurfaceStyle';
import {Canvas} from './Canvas';
import {Landscape} from './Landscape';

/** A distant landscape with an example of the notification. */
export function DailyIllustration(): ReactElement {
  const {t} = useTranslation('onboarding');
  const {colors} = useTheme();
  const surfaceStyle = useSurfaceStyle('floating');
  return (
    <>
      <Canvas>
        <Landscape />
      </Canvas>
      <View style={[styles.notification, surfaceStyle]}>
        <View style={[styles.appIcon, {backgroundColor: colors.accent}]}>
          <Icon name="location" size={24} color="ring" />
        </View>
        <View style={styles.text}>
          <Text
            variant="secondaryStrong"
            allowFontScaling={false}
            numberOfLines={1}>
            {t('example.title')}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}
            numberOfLines={1}>
            {t('example.body')}
          </Text>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notification: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: '7%',
    padding: spacing.md,
    borderRadius: radii.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  appIcon: {padding: spacing.sm, borderRadius: radii.card},
  text: {flex: 1},
});
