// The design tokens. LOOK.md says why they are what they are.
export const colors = {
  forest: '#012B13',
  forestRaised: '#14452A',
  lime: '#C8D94D',
  onForest: '#FFFFFF',
  onForestSoft: '#C9DDCF',
  green: '#15803D',
  greenDeep: '#1B5E20',
  tint: '#DCFCE7',
  wash: '#F0FDF4',
  chatGround: '#F1F8E9',
  readTick: '#7DD3FC',
  page: '#F8FAFC',
  card: '#FFFFFF',
  white: '#FFFFFF',
  black: '#000000',
  hairline: '#F1F5F9',
  rule: '#E2E8F0',
  inputBorder: '#6B7280',
  text: '#111827',
  body: '#374151',
  secondary: '#5F6774',
  danger: '#B91C1C',
  scrim: 'rgba(17, 24, 39, 0.55)',
};

export const tones = {
  good: { ink: '#15803D', ground: '#DCFCE7' },
  warn: { ink: '#C2410C', ground: '#FFF7ED' },
  danger: { ink: '#B91C1C', ground: '#FEF2F2' },
  info: { ink: '#1D4ED8', ground: '#EFF6FF' },
  neutral: { ink: '#374151', ground: '#F1F5F9' },
};

// Line heights are 1.5 times the size, which leaves room for vowel signs above and below.
export const type = {
  display: { fontSize: 36, lineHeight: 52, maxScale: 1.25, bold: true },
  title: { fontSize: 24, lineHeight: 36, maxScale: 1.5, bold: true },
  price: { fontSize: 20, lineHeight: 30, bold: true },
  heading: { fontSize: 17, lineHeight: 26, bold: true },
  body: { fontSize: 16, lineHeight: 24 },
  caption: { fontSize: 14, lineHeight: 21 },
  small: { fontSize: 12, lineHeight: 18 },
};

// When the member enlarges text, what is bold or large already grows less, so that its words stay whole.
export const MAX_TEXT_SCALE = 2;
export const MAX_BOLD_SCALE = 1.6;
export const MAX_INPUT_SCALE = 1.5;
export const MAX_BAR_SCALE = 1.35;

/** From this text scale on, what stood side by side is stacked. */
export const LARGE_TEXT_SCALE = 1.5;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { chip: 8, control: 14, card: 18, sheet: 22, pill: 999 };

export const TOUCH_TARGET = 48;

/** On a tablet or a desk the app keeps a phone's proportions. */
export const MAX_APP_WIDTH = 560;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.08)' },
  floating: { boxShadow: '0 4px 12px rgba(17, 24, 39, 0.25)' },
};
