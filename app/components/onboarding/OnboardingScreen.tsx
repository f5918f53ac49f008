import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../styles/theme';
import {spacing} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {IconButton} from '../../ui/IconButton';
import {LanguageChoice} from './LanguageChoice';
import {OnboardingPanel} from './OnboardingPanel';
import {PanelDots} from './PanelDots';
import {useOnboarding} from './useOnboarding';

const SWIPE_DISTANCE = 40;

export function OnboardingScreen(): ReactElement {
  const {t} = useTranslation(['onboarding', 'common']);
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {panel, isPrompting, acceptPanel, declinePanel, movePanel} =
    useOnboarding();
  const isFirstPanel = panel === 'purpose';
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({translationX}) => movePanel(translationX < 0 ? 1 : -1));
  return (
    <View style={[styles.screen, {backgroundColor: colors.surface}]}>
      <ScrollView
        key={panel}
        bounces={false}
        contentContainerStyle={styles.content}>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false} style={styles.content}>
            <OnboardingPanel panel={panel} />
          </View>
        </GestureDetector>
      </ScrollView>
      <View
        style={[styles.footer, {paddingBottom: insets.bottom + spacing.sm}]}>
        <PanelDots panel={panel} />
        <Button
          label={t(`${panel}.accept`)}
          isDisabled={isPrompting}
          onPress={acceptPanel}
        />
        {isFirstPanel ? (
          <LanguageChoice />
        ) : (
          <Button
            variant="text"
            label={t('decline')}
            isDisabled={isPrompting}
            onPress={declinePanel}
          />
        )}
      </View>
      {!isFirstPanel && (
        <IconButton
          variant="floating"
          icon="chevron-back"
          label={t('common:back')}
          onPress={() => movePanel(-1)}
          style={[styles.back, {top: insets.top + spacing.sm}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1},
  footer: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    gap: spacing.xs,
  },
  back: {position: 'absolute', left: spacing.lg},
});
