export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export type SpacingName = keyof typeof spacing;

export const radii = {
  thumbnail: 12,
  control: 14,
  button: 16,
  card: 20,
  header: 24,
  sheet: 28,
  full: 999,
};

export const sizes = {
  screenPadding: 20,
  controlPadding: 14,
  touchTarget: 44,
  button: 52,
  field: 56,
};

export const durationsMs = { press: 100, label: 200, entrance: 280, skeletonPulse: 1200 };
