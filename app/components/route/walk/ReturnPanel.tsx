import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {useExternalActions} from '../../../providers/useExternalActions';
import {useAppDispatch} from '../../../redux/hooks';
import {setWalk} from '../../../redux/route/walkThunks';
import {spacing} from '../../../styles/tokens';
import {MapPanel} from '../../../ui/MapPanel';
import {Text} from '../../../ui/Text';
import type {WalkPanelProps} from './types';
import {useWalkProgress} from './useWalkProgress';
import {WalkCompass} from './WalkCompass';
import {WalkHeader} from './WalkHeader';
import {WalkStatus} from './WalkStatus';

export function ReturnPanel({
  walk,
  ...panelProps
}: WalkPanelProps): ReactElement {
  const {t} = useTranslation('route');
  const {openDirections} = useExternalActions();
  const dispatch = useAppDispatch();
  const progress = useWalkProgress(walk);
  const hasArrived = progress?.hasArrived ?? false;
  return (
    <MapPanel
      {...panelProps}
      buttons={[
        {
          label: t('walk.finish'),
          variant: hasArrived ? 'filled' : 'secondary',
          onPress: () => dispatch(setWalk({...walk, hasReturned: true})),
        },
        {
          label: t('walk.directions'),
          icon: 'navigate',
          variant: hasArrived ? 'secondary' : 'filled',
          onPress: () =>
            openDirections({...walk.start, title: t('start.marker')}),
        },
      ]}>
      <WalkHeader walk={walk} label={t('walk.returning')} />
      <View style={styles.row}>
        <Text role="heading" variant="sheetTitle" style={styles.title}>
          {t('walk.backToStart')}
        </Text>
        <WalkCompass progress={progress} hasArrived={hasArrived} />
      </View>
      <WalkStatus progress={progress} />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
