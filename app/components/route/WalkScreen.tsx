import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {findNextStopIndex, getDestination} from '../../domain/itinerary/walk';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {setWalk} from '../../redux/route/walkThunks';
import {selectWalk} from '../../redux/routeSlice';
import {sizes, spacing} from '../../styles/tokens';
import {Chip} from '../../ui/Chip';
import {IconButton} from '../../ui/IconButton';
import {ConfirmDialog} from '../../ui/overlay/ConfirmDialog';
import {HeadingProvider} from '../place/HeadingProvider';
import {CompletionPanel} from './walk/CompletionPanel';
import {ReturnPanel} from './walk/ReturnPanel';
import {StopPanel} from './walk/StopPanel';
import {WalkMap} from './walk/WalkMap';

export function WalkScreen(): ReactElement | null {
  const {t} = useTranslation('route');
  const {t: tCommon} = useTranslation();
  const insets = useSafeAreaInsets();
  const {goBack} = useAppNavigation();
  const dispatch = useAppDispatch();
  const currentWalk = useAppSelector(selectWalk);
  // Keeps the screen drawn while it slides away after the walk has ended.
  const [endedWalk, setEndedWalk] = useState(currentWalk);
  const [panelHeight, setPanelHeight] = useState(0);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const walk = currentWalk ?? endedWalk;
  if (walk === null) {
    return null;
  }

  function endWalk(): void {
    setEndedWalk(walk);
    dispatch(setWalk(null));
    goBack();
  }

  const stopIndex = findNextStopIndex(walk);
  const isComplete = getDestination(walk) === null;
  const panelProps = {
    walk,
    onHeightChange: setPanelHeight,
    bottomInset: insets.bottom,
  };
  return (
    <HeadingProvider>
      <View style={styles.screen}>
        <WalkMap
          walk={walk}
          topInset={insets.top + sizes.touchTarget}
          bottomInset={panelHeight}
        />
        <View style={[styles.controls, {marginTop: insets.top + spacing.sm}]}>
          <IconButton
            variant="floating"
            icon="chevron-back"
            label={tCommon('back')}
            onPress={goBack}
          />
          {!isComplete && (
            <Chip
              isFloating
              label={t('walk.end')}
              onPress={() => setIsConfirmingEnd(true)}
            />
          )}
        </View>
        {stopIndex !== -1 && (
          <StopPanel key={stopIndex} {...panelProps} stopIndex={stopIndex} />
        )}
        {stopIndex === -1 && !isComplete && <ReturnPanel {...panelProps} />}
        {isComplete && <CompletionPanel {...panelProps} onDone={endWalk} />}
        <ConfirmDialog
          isOpen={isConfirmingEnd}
          onClose={() => setIsConfirmingEnd(false)}
          title={t('walk.endTitle')}
          message={t('walk.endMessage')}
          cancelLabel={t('walk.keepWalking')}
          confirmLabel={t('walk.end')}
          isDestructive
          onConfirm={endWalk}
        />
      </View>
    </HeadingProvider>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  controls: {
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
