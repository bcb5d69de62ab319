export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { field: 14, card: 16, hero: 24, full: 999 };

export const sizes = {
  control: 52,
  touchTarget: 48,
  iconTile: 44,
  cardPadding: 14,
  fabClearance: 96,
};
