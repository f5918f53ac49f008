import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {durationsMs, spacing} from '../../styles/tokens';
import {Text} from '../../ui/Text';
import {useIsLargeText} from '../../ui/useIsLargeText';
import {DailyIllustration} from './illustrations/DailyIllustration';
import {LocationIllustration} from './illustrations/LocationIllustration';
import {PurposeIllustration} from './illustrations/PurposeIllustration';
import type {PanelName} from './useOnboarding';

const ILLUSTRATIONS = {
  purpose: PurposeIllustration,
  location: LocationIllustration,
  notifications: DailyIllustration,
};

/** The illustration takes the height that the text leaves. */
export function OnboardingPanel({panel}: {panel: PanelName}): ReactElement {
  const {t} = useTranslation('onboarding');
  const isLargeText = useIsLargeText();
  const title = t(`${panel}.title`);
  const Illustration = ILLUSTRATIONS[panel];
  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.medium)}
      style={styles.panel}>
      <View aria-hidden style={styles.illustration}>
        <Illustration />
      </View>
      <View aria-live="polite" style={styles.text}>
        <Text role="heading" variant="screenTitle" style={styles.centered}>
          {/* Large text wraps before the title's own line break. */}
          {isLargeText ? title.replace('\n', ' ') : title}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {t(`${panel}.message`)}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 1},
  illustration: {flexGrow: 1, minHeight: 180},
  text: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    gap: spacing.sm,
  },
  centered: {textAlign: 'center'},
});
