import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {spacing} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {MapPanel} from '../../../ui/MapPanel';
import {Text} from '../../../ui/Text';
import {useIsLargeText} from '../../../ui/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const message = (
    <Text variant="secondary" color="textSecondary">
      {t('empty.message')}
    </Text>
  );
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
        {!isLargeText && message}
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
              style={styles.link}
            />
          )}
        </View>
      </View>
      {/* With large text it would push the options out of view. */}
      {isLargeText && message}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  text: {paddingTop: spacing.xs, gap: spacing.xs},
  link: {flexShrink: 1},
  links: {
    marginHorizontal: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
