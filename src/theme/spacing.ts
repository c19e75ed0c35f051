export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { icon: 12, control: 16, tile: 20, card: 24, sheet: 32, pill: 999 };

export const sizes = { touchTarget: 44, input: 52, button: 54 };
