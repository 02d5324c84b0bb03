const sharedColors = {
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#D6E5F3',
  headerControl: 'rgba(255, 255, 255, 0.16)',
  headerTrack: 'rgba(255, 255, 255, 0.26)',
  targetMet: '#23984B',
  targetMissed: '#E39A0B',
  switchThumb: '#FFFFFF',
  photoBackground: '#000000',
  onPhoto: '#FFFFFF',
  onPhotoSecondary: '#C3CAD4',
  ownMarker: '#085CA7',
  onOwnMarker: '#FFFFFF',
  otherMarker: '#F5C451',
  onOtherMarker: '#14181F',
};

export const lightColors = {
  ...sharedColors,
  primary: '#085CA7',
  onPrimary: '#FFFFFF',
  header: '#085CA7',
  background: '#F1F2F7',
  card: '#FFFFFF',
  text: '#14181F',
  textSecondary: '#5B6472',
  divider: '#E2E5EB',
  border: '#B9C0CB',
  success: '#0B6E2B',
  successBackground: '#E3F4E8',
  warning: '#8A5300',
  warningBackground: '#FFF1D0',
  danger: '#BE2413',
  dangerBackground: '#FDE9E6',
  info: '#085CA7',
  infoBackground: '#E4EFFA',
  switchOn: '#0B6E2B',
  scrim: 'rgba(15, 19, 24, 0.5)',
};

export const darkColors = {
  ...sharedColors,
  primary: '#7DB8F2',
  onPrimary: '#06223D',
  header: '#10304F',
  background: '#0F1318',
  card: '#1A2028',
  text: '#F2F4F7',
  textSecondary: '#A3ADBB',
  divider: '#2C343F',
  border: '#566171',
  success: '#6FD08C',
  successBackground: '#15301E',
  warning: '#F5C451',
  warningBackground: '#382B0C',
  danger: '#FF9385',
  dangerBackground: '#3D1A16',
  info: '#7DB8F2',
  infoBackground: '#14293F',
  switchOn: '#23984B',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Maps each tone to the names of its two color tokens and to its default icon. */
export const tones = {
  neutral: {
    color: 'textSecondary',
    background: 'background',
    icon: 'information-outline',
  },
  info: {
    color: 'info',
    background: 'infoBackground',
    icon: 'information-outline',
  },
  success: {
    color: 'success',
    background: 'successBackground',
    icon: 'check-circle',
  },
  warning: { color: 'warning', background: 'warningBackground', icon: 'alert' },
  danger: {
    color: 'danger',
    background: 'dangerBackground',
    icon: 'alert-circle',
  },
};

export const typography = {
  pageTitle: { fontSize: 26, lineHeight: 31, fontWeight: '700' },
  figure: { fontSize: 23, lineHeight: 28, fontWeight: '700' },
  header: { fontSize: 17, lineHeight: 21, fontWeight: '600' },
  value: { fontSize: 16, lineHeight: 20, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { input: 10, button: 12, card: 14, sheet: 20, pill: 999 };

export const sizes = {
  touchTarget: 44,
  headerBar: 54,
  input: 48,
  button: 52,
  photoWidth: 104,
  photoHeight: 88,
};

export const shadows = {
  card: '0 1px 2px rgba(20, 24, 31, 0.07)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.24)',
};

/** Largest text scale in parts whose size is fixed: headers, tab bar, charts and table inputs. */
export const COMPACT_FONT_SCALE = 1.3;
