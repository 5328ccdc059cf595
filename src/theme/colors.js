const SHARED_COLORS = {
  primary: '#2EF24A',
  warning: '#FFB224',
  // Prints, stamps and text on a bright fill look the same in both schemes.
  ink: '#1A1A1A',
  paper: '#FFFFFF',
  printSky: '#F4EDE2',
  printHill: '#B44A35',
  printMuted: '#DDD6CA',
  scrim: 'rgba(18, 18, 18, 0.72)',
};

export const lightColors = {
  ...SHARED_COLORS,
  background: '#FFFFFF',
  surface: '#F4EDE2',
  text: '#1A1A1A',
  border: '#1A1A1A',
  textMuted: '#5F5B55',
  divider: '#DDD6CA',
  primarySubtle: '#DFFCE2',
  danger: '#B44A35',
  dangerSubtle: '#F9E6E1',
  onDanger: '#FFFFFF',
  warningSubtle: '#FFF1D2',
  chartBar: '#1A1A1A',
};

export const darkColors = {
  ...SHARED_COLORS,
  background: '#121212',
  surface: '#23211E',
  text: '#F4EDE2',
  border: '#F4EDE2',
  textMuted: '#ABA59B',
  divider: '#3A3733',
  primarySubtle: '#12301A',
  danger: '#F08A73',
  dangerSubtle: '#3A1D17',
  onDanger: '#1A1A1A',
  warningSubtle: '#382A0C',
  // Green would not stand out against the light ink.
  chartBar: '#5F5B55',
};
