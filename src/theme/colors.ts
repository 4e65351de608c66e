const SHARED_COLORS = {
  /** Text and lines on the header gradient, buttons, the banner and toasts. */
  onDark: '#FFFFFF',
  onDarkMuted: '#DDF6F8',
  onDarkAccent: '#7BEDE0',
  onDarkLine: 'rgba(255, 255, 255, 0.4)',
  onDarkHighlight: 'rgba(255, 255, 255, 0.1)',
  onDarkShade: 'rgba(4, 24, 56, 0.28)',
  banner: '#071952',
  marker: '#FFC15A',
  recording: '#FF6B62',
  signalGood: '#8CF0A8',
  gaugeEnd: '#DDF07A',
  destructive: '#C9302C',
  levelTop: '#12873F',
  levelBottom: '#075E36',
  alertTop: '#C9302C',
  alertBottom: '#6E1230',
  switchOn: '#028391',
  switchOff: '#8494A5',
  headUpBackground: '#000000',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F2F6F8',
  surface: '#FFFFFF',
  text: '#0B1F3A',
  textMuted: '#56667A',
  border: '#E0E8ED',
  accent: '#027582',
  accentSurface: '#E0F2F3',
  button: '#055083',
  headerTop: '#027C8A',
  headerBottom: '#055083',
  gridBackground: '#E8EFF2',
  gridLine: '#D3DEE4',
  success: '#12873F',
  error: '#C9302C',
  warning: '#5C3B00',
  warningSurface: '#FFF2D9',
  elevation: '#3B6FE0',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#06121F',
  surface: '#10243A',
  text: '#EEF5F9',
  textMuted: '#9DB0C2',
  border: '#1E3750',
  accent: '#4FD1DB',
  accentSurface: '#123A49',
  button: '#0B7FA0',
  headerTop: '#04505E',
  headerBottom: '#071952',
  gridBackground: '#0A1A2B',
  gridLine: '#15293E',
  success: '#4CD481',
  error: '#FF8A82',
  warning: '#FFDFA3',
  warningSurface: '#3A2C10',
  elevation: '#7FA5FF',
};

/** From slow to fast. */
export const SPEED_BAND_COLORS = [
  '#3B6FE0',
  '#12A5B0',
  '#5DB83B',
  '#F2A516',
  '#E5483B',
] as const;
