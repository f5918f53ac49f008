import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import {isSearchable} from '../../domain/search/queryText';
import {useServices} from '../../providers/hooks';
import {useTheme} from '../../styles/theme';
import {BaseMap} from '../map/BaseMap';
import {UserLocationMarker} from '../map/UserLocationMarker';
import {CitySearch} from './picker/CitySearch';
import {PickerPanel} from './picker/PickerPanel';
import {SelectionFrame} from './picker/SelectionFrame';
import {useAreaSelection} from './picker/useAreaSelection';
import {useRegionPicker} from './picker/useRegionPicker';

const DOT_RADIUS = 2;

export function RegionPickerScreen(): ReactElement {
  const {t} = useTranslation('regions');
  const {map} = useServices();
  const {colors} = useTheme();
  const selection = useAreaSelection();
  const picker = useRegionPicker(selection);
  const [query, setQuery] = useState('');
  return (
    <View style={styles.fill}>
      <View aria-hidden={isSearchable(query)} style={styles.fill}>
        <View style={StyleSheet.absoluteFill}>
          <BaseMap
            ref={selection.mapRef}
            initialCamera={selection.initialCamera}
            accessibilityLabel={t('picker.map')}
            bottomInset={selection.panelHeight}
            onViewportChange={selection.setViewport}
            onPress={Keyboard.dismiss}
            overlay={
              selection.layout && (
                <SelectionFrame
                  layout={selection.layout}
                  onChange={selection.setFrame}
                  onScale={selection.scaleArea}
                />
              )
            }>
            <map.DotLayer
              id="region-places"
              coordinates={picker.estimate.placePositions}
              color={colors.accent}
              strokeColor={colors.transparent}
              radius={DOT_RADIUS}
            />
            <UserLocationMarker />
          </BaseMap>
        </View>
        <PickerPanel
          picker={picker}
          onHeightChange={selection.setPanelHeight}
        />
      </View>
      <CitySearch
        query={query}
        onChangeQuery={setQuery}
        onSelect={picker.selectCity}
      />
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
