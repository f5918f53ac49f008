export interface MapPalette {
  land: string;
  building: string;
  buildingOutline: string;
  park: string;
  water: string;
  road: string;
  majorRoad: string;
  roadCasing: string;
  railway: string;
  boundary: string;
  label: string;
  placeLabel: string;
  waterLabel: string;
}

export const LIGHT_MAP_PALETTE: MapPalette = {
  land: '#F4F1EC',
  building: '#E8E3DB',
  buildingOutline: '#DFD9CF',
  park: '#D9E8CC',
  water: '#B9D9EC',
  road: '#FFFFFF',
  majorRoad: '#FFFFFF',
  roadCasing: '#E0DACF',
  railway: '#D3CDC3',
  boundary: '#C4BCB0',
  label: '#77726B',
  placeLabel: '#57534D',
  waterLabel: '#3D6A87',
};

export const DARK_MAP_PALETTE: MapPalette = {
  land: '#1B1C20',
  building: '#25262B',
  buildingOutline: '#2A2B31',
  park: '#1E2B23',
  water: '#16293A',
  road: '#34363D',
  majorRoad: '#3E414A',
  roadCasing: '#17181B',
  railway: '#33353B',
  boundary: '#4A4C55',
  label: '#9A9CA3',
  placeLabel: '#BDBFC6',
  waterLabel: '#7599B6',
};
