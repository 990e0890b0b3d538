export const colors = {
  primary: '#9D00FF',
  primaryDark: '#7B00CC',
  primaryDeep: '#5C0099',
  primarySoft: '#E2C6FB',
  primaryTint: '#F7EFFF',
  screen: '#FBF7FF',
  card: '#FFFFFF',
  cardBorder: '#F0E4FB',
  inputBorder: '#DCCFE8',
  text: '#1F1429',
  textSecondary: '#665C70',
  onPrimary: '#FFFFFF',
  onPrimaryOverlay: 'rgba(255, 255, 255, 0.18)',
  disabled: '#E4D7EF',
  skeleton: '#F0E7F8',
  decoration: '#F7AEF8',
  accent: '#FFA400',
  danger: '#BE123C',
  warningCard: '#FFFBEF',
  warningBorder: '#F2C45A',
  backdrop: 'rgba(31, 20, 41, 0.55)',
  transparent: 'transparent',
};

export const tones = {
  violet: { fill: '#F3E4FF', text: '#7B00CC' },
  pink: { fill: '#FFE1F0', text: '#B0125F' },
  amber: { fill: '#FFF1CF', text: '#92400E' },
  red: { fill: '#FFE4EC', text: '#BE123C' },
  green: { fill: '#DCFCE7', text: '#166534' },
  blue: { fill: '#EAF3FF', text: '#1D4ED8' },
  grey: { fill: '#F1EEF4', text: '#5A5163' },
};

export const brandGradient = {
  colors: [colors.primary, colors.primaryDeep],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
};

export const shadows = {
  card: { boxShadow: '0 3px 12px rgba(157, 0, 255, 0.08)' },
  button: { boxShadow: '0 4px 12px rgba(157, 0, 255, 0.28)' },
  footer: { boxShadow: '0 -3px 14px rgba(157, 0, 255, 0.1)' },
};
