import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {getWalkedDistanceM} from '../../../domain/itinerary/walk';
import {useFormatters} from '../../../providers/useFormatters';
import {spacing} from '../../../styles/tokens';
import {MapPanel} from '../../../ui/MapPanel';
import {Text} from '../../../ui/Text';
import {PhotoStack} from '../PhotoStack';
import type {WalkPanelProps} from './types';

export function CompletionPanel({
  walk,
  onDone,
  ...panelProps
}: WalkPanelProps & {onDone(): void}): ReactElement {
  const {t} = useTranslation('route');
  const {t: tCommon} = useTranslation();
  const {formatDistance} = useFormatters();
  const visitedStops = walk.stops.filter(stop => stop.status === 'visited');
  return (
    <MapPanel
      {...panelProps}
      buttons={[{label: tCommon('done'), onPress: onDone}]}>
      <View style={styles.content}>
        <PhotoStack stops={visitedStops} size={68} maxCount={5} />
        <Text role="heading" variant="sheetTitle" style={styles.text}>
          {t('walk.complete')}
        </Text>
        <Text color="textSecondary" style={styles.text}>
          {visitedStops.length === 0
            ? t('walk.noneVisited')
            : t('walk.visited', {
                count: visitedStops.length,
                distance: formatDistance(getWalkedDistanceM(walk)),
              })}
        </Text>
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  content: {paddingVertical: spacing.sm, alignItems: 'center', gap: spacing.sm},
  text: {textAlign: 'center'},
});
