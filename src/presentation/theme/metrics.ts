export const spacing = {
  gutter: 20,
  cardGap: 12,
  cardPadding: 14,
  controlGap: 8,
  fieldGap: 20,
} as const;

export const radii = {
  chip: 6,
  option: 10,
  image: 10,
  control: 12,
  card: 14,
  modal: 20,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  addButton: 56,
  icon: 20,
  headerIcon: 22,
  iconStroke: 1.8,
} as const;

export const motion = { transitionMs: 240 } as const;
