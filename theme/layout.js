export const spacing = { screen: 16, card: 16, gap: 12, inline: 8, tight: 4 };

export const radii = { tile: 16, input: 18, homeCard: 20, card: 24, sheet: 26, round: 999 };

export const sizes = { button: 56, input: 52, touchTarget: 44 };

/** Styles that nearly every screen needs. */
export const layout = {
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.inline },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.inline },
  stack: { gap: spacing.gap },
  center: { alignItems: 'center', justifyContent: 'center' },
};
