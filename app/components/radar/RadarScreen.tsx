import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {getPlaceKey} from '../../domain/place/identity';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {spacing} from '../../styles/tokens';
import {Screen} from '../../ui/Screen';
import {HeadingProvider} from '../place/HeadingProvider';
import {PlaceRow} from '../place/PlaceRow';
import {RadarHeader} from './RadarHeader';
import {RadarPlaceholder} from './RadarPlaceholder';
import {useRadar} from './useRadar';

const KEEP_SCROLL_OFFSET = {disabled: true};

function RadarContent(): ReactElement {
  const radar = useRadar();
  const insets = useSafeAreaInsets();
  const contentStyle = {
    paddingHorizontal: spacing.lg,
    paddingBottom: insets.bottom + spacing.sm,
  };
  if (radar.status === 'denied' || radar.status === 'noFix') {
    return (
      <ScrollView contentContainerStyle={[styles.placeholder, contentStyle]}>
        <RadarPlaceholder radar={radar} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={radar.rows}
      keyExtractor={({place}) => getPlaceKey(place)}
      renderItem={({item: {place}}) => (
        <View style={styles.row}>
          <PlaceRow place={place} origin={radar.range?.center} />
        </View>
      )}
      ListHeaderComponent={<RadarHeader radar={radar} />}
      ListEmptyComponent={<RadarPlaceholder radar={radar} />}
      // By default the list would scroll after its first row when the order changes.
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={contentStyle}
    />
  );
}

export function RadarScreen(): ReactElement {
  const {t} = useTranslation('radar');
  const {goBack} = useAppNavigation();
  return (
    <Screen title={t('title')} onBack={goBack}>
      <HeadingProvider>
        <RadarContent />
      </HeadingProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: {flexGrow: 1},
  row: {paddingBottom: spacing.sm},
});
