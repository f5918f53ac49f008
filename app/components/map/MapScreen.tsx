import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {BaseMap} from './BaseMap';
import {MapFooter} from './controls/MapFooter';
import {MapHeader} from './controls/MapHeader';
import {MapStatus} from './controls/MapStatus';
import {PlaceListSheet} from './controls/PlaceListSheet';
import {StatusBarScrim} from './controls/StatusBarScrim';
import {PinLayer} from './pins/PinLayer';
import {RegionOutlines} from './RegionOutlines';
import {useMapScreen} from './useMapScreen';
import {UserLocationMarker} from './UserLocationMarker';

export function MapScreen(): ReactElement {
  const {t} = useTranslation('map');
  const {camera, controls, layout, area, placeList, ...screen} = useMapScreen();
  return (
    <View style={styles.screen}>
      <BaseMap
        ref={screen.mapRef}
        initialCamera={camera.initialCamera}
        accessibilityLabel={t('mapLabel')}
        bottomInset={controls.bottomInset}
        onViewportChange={screen.handleViewportChange}
        onPress={screen.handleMapPress}>
        <RegionOutlines />
        <PinLayer layout={layout} onClusterPress={screen.handleClusterPress} />
        <UserLocationMarker />
      </BaseMap>
      <StatusBarScrim />
      <MapHeader
        isVisible={!screen.hasSelection}
        onLayout={controls.layoutHandlers.header}>
        <MapStatus
          area={area}
          isEmpty={screen.isEmpty}
          onLayout={controls.layoutHandlers.status}
        />
      </MapHeader>
      <MapFooter
        area={area}
        clusters={layout.visibleClusters}
        layoutHandlers={controls.layoutHandlers}
        onListPress={screen.listVisiblePlaces}
        onLocate={camera.centerOnUser}
      />
      <PlaceListSheet list={placeList} onClose={screen.closePlaceList} />
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
