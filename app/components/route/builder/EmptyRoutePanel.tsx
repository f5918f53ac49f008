import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {spacing} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Text} from '../../../ui/Text';
import {MapPanel} from '../../../ui/MapPanel';
import {useRouteFromFavourites} from '../useRouteFromFavourites';
import {RouteOptions} from './RouteOptions';
import {StartNotice} from './StartNotice';
import type {RouteBuilder} from './useRouteBuilder';

interface EmptyRoutePanelProps {
  builder: RouteBuilder;
  onHeightChange(height: number): void;
}

/** The builder's empty state. */
export function EmptyRoutePanel({
  builder,
  onHeightChange,
}: EmptyRoutePanelProps): ReactElement {
  const {t} = useTranslation('route');
  const favouritesAction = useRouteFromFavourites();
  return (
    <MapPanel
      onHeightChange={onHeightChange}
      buttons={[
        {
          icon: 'sparkles',
          label: t('plan.label'),
          isLoading: builder.isPlanning,
          onPress: builder.planDay,
        },
      ]}>
      <View style={styles.text}>
        <Text role="heading" variant="sheetTitle">
          {t('empty.title')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('empty.message')}
        </Text>
      </View>
      <StartNotice />
      <View>
        <RouteOptions onOpen={builder.setOverlay} />
        <View style={styles.links}>
          <Button
            variant="text"
            isCompact
            icon="add"
            label={t('empty.pickPlaces')}
            onPress={() => builder.setOverlay('addStop')}
          />
          {favouritesAction && (
            <Button
              {...favouritesAction}
              variant="text"
              isCompact
              icon="heart-outline"
            />
          )}
        </View>
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  text: {paddingTop: spacing.xs, gap: spacing.xs},
  links: {
    marginHorizontal: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
