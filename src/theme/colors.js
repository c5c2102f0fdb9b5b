const SHARED_COLORS = {
  primary: '#2563EB',
  focusOutline: '#3B82F6',
  microphoneActive: '#E8541C',
  destructive: '#D92D3A',
  textOnAccent: '#FFFFFF',
  cameraBackground: '#16171A',
  scrim: '#000000A6',
};

export const COLOR_SCHEMES = {
  dark: {
    ...SHARED_COLORS,
    background: '#000000',
    barBackground: '#161618',
    surface: '#1C1C1F',
    surfaceRaised: '#2A2A2E',
    border: '#38383D',
    text: '#FFFFFF',
    textSecondary: '#A9A9B2',
    primaryText: '#6EA8FF',
    primarySurface: '#14233F',
    successText: '#5BD17A',
    successSurface: '#15301D',
    errorText: '#FF7B7B',
    errorSurface: '#3A1719',
    warningText: '#FFC94D',
    warningSurface: '#352A0C',
  },
  light: {
    ...SHARED_COLORS,
    background: '#F1F2F5',
    barBackground: '#FFFFFF',
    surface: '#FFFFFF',
    surfaceRaised: '#E8EAEE',
    border: '#D6D9DF',
    text: '#16171A',
    textSecondary: '#5B5F69',
    primaryText: '#1D55D0',
    primarySurface: '#E2ECFF',
    successText: '#156F31',
    successSurface: '#DFF4E4',
    errorText: '#B9202B',
    errorSurface: '#FDE5E6',
    warningText: '#7A5300',
    warningSurface: '#FFF1C9',
  },
};

export const AVATAR_COLORS = ['#2E7D32', '#6D4AD1', '#0F766E', '#B4500F', '#B0306B'];

// Pairs of colour tokens for filled elements: buttons, chips, badges and banners.
export const TONES = {
  accent: {foreground: 'textOnAccent', background: 'primary'},
  destructive: {foreground: 'textOnAccent', background: 'destructive'},
  neutral: {foreground: 'text', background: 'surfaceRaised'},
  muted: {foreground: 'textSecondary', background: 'surfaceRaised'},
  info: {foreground: 'primaryText', background: 'primarySurface'},
  success: {foreground: 'successText', background: 'successSurface'},
  warning: {foreground: 'warningText', background: 'warningSurface'},
  error: {foreground: 'errorText', background: 'errorSurface'},
};
