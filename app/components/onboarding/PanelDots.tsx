import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../styles/theme';
import {spacing} from '../../styles/tokens';
import {PANELS, type PanelName} from './useOnboarding';

export function PanelDots({panel}: {panel: PanelName}): ReactElement {
  const {t} = useTranslation('onboarding');
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('step', {
        step: PANELS.indexOf(panel) + 1,
        total: PANELS.length,
      })}
      style={styles.dots}>
      {PANELS.map(name => (
        <View
          key={name}
          style={[
            styles.dot,
            name === panel && styles.current,
            {backgroundColor: name === panel ? colors.accent : colors.track},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    marginBottom: spacing.md,
    flexDirection: 'row',
    alignSelf: 'center',
    gap: 6,
  },
  dot: {width: 7, height: 7, borderRadius: 4},
  current: {width: 22},
});
