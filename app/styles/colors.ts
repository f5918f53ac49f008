const sharedColors = {
  accent: '#FF7F50',
  onAccent: '#222222',
  userLocation: '#007AFF',
  userLocationHalo: 'rgba(0, 122, 255, 0.18)',
  /** The ring of a pin, and the thumb of a switch. */
  ring: '#FFFFFF',
  /** Behind text that is drawn over a photo. */
  photoScrim: 'rgba(0, 0, 0, 0.66)',
  photoBackground: '#000000',
  onPhoto: '#FFFFFF',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  accentText: '#C2410C',
  accentSoft: '#FFF1EA',
  background: '#F6F6F6',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F1F1',
  /** The selected segment of a control that sits on `surfaceVariant`. */
  surfaceRaised: '#FFFFFF',
  inverseSurface: '#222222',
  onInverseSurface: '#FFFFFF',
  inverseAccentText: '#FDA085',
  textPrimary: '#222222',
  textSecondary: '#666666',
  divider: '#E5E5E5',
  /** Inactive switch tracks and sheet handles. */
  track: '#D0D0D3',
  /** A control that floats over the map. */
  floatingSurface: '#FFFFFF',
  floatingBorder: 'transparent',
  pressed: 'rgba(0, 0, 0, 0.07)',
  backdrop: 'rgba(0, 0, 0, 0.42)',
  success: '#1B7A48',
  successSoft: '#E6F5EC',
  warning: '#8A5A00',
  warningSoft: '#FFF3DC',
  error: '#C62828',
  errorSoft: '#FDECEC',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  accentText: '#FDA085',
  accentSoft: '#382520',
  background: '#121214',
  surface: '#1E1E22',
  surfaceVariant: '#2A2A2F',
  surfaceRaised: '#45454D',
  inverseSurface: '#F2F2F2',
  onInverseSurface: '#222222',
  inverseAccentText: '#C2410C',
  textPrimary: '#F2F2F2',
  textSecondary: '#A8A8AD',
  divider: '#333338',
  track: '#4A4A52',
  floatingSurface: '#2A2A2F',
  floatingBorder: '#45454D',
  pressed: 'rgba(255, 255, 255, 0.09)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  success: '#5FCB8E',
  successSoft: '#1B3026',
  warning: '#F2C14E',
  warningSoft: '#362D17',
  error: '#FF8A80',
  errorSoft: '#3B2123',
};
