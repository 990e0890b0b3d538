export { brandGradient, colors, shadows, tones } from './colors';
export { layout, radii, sizes, spacing } from './layout';
export { fontFiles, MAX_FONT_SCALE, typography } from './typography';
