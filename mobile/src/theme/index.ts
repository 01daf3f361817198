import type { TextStyle } from 'react-native';

/** The app is light only. LOOK.md explains these values. */
export const color = {
  brand: '#D62828',
  brandPressed: '#B01F1F',
  brandWash: '#FEE2E2',
  accent: '#FF6A00',

  text: '#111111',
  /** Dark enough for a contrast of 4.5 on `fill` and on the tints, as well as on white. */
  muted: '#5F6672',
  onDark: '#FFFFFF',
  mutedOnDark: '#B4B6BD',

  surface: '#FFFFFF',
  fill: '#F4F4F4',
  line: '#E5E7EB',
  fieldLine: '#C4C9D1',
  night: '#0B0B0F',
  nightRaised: '#23232A',
  nightActive: '#331114',
  scrim: 'rgba(11, 11, 15, 0.5)',
  focus: '#2563EB',

  pickup: '#15803D',
  drop: '#D62828',
  route: '#D62828',
} as const;

/** `wash` is a background, `text` reads on it, and `solid` is for dots, edges and markers. Red means trouble. */
export const tones = {
  green: { wash: '#DCFCE7', text: '#166534', solid: '#16A34A' },
  amber: { wash: '#FEF3C7', text: '#92400E', solid: '#D97706' },
  blue: { wash: '#DBEAFE', text: '#1E40AF', solid: '#2563EB' },
  red: { wash: '#FEE2E2', text: '#991B1B', solid: '#D62828' },
  grey: { wash: '#EEEFF2', text: '#4B5563', solid: '#6B7280' },
} as const;
export type Tone = keyof typeof tones;

export const gap = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { small: 8, card: 12, sheet: 20, pill: 999 } as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 48,
  rail: 240,
  content: 1200,
  form: 560,
  /** Windows at least this wide get tables and centred dialogs. */
  tablet: 720,
  /** Windows at least this wide get the side rail. */
  desktop: 1024,
} as const;

export const font = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  eyebrow: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '700', fontVariant: ['tabular-nums'] },
} as const satisfies Record<string, TextStyle>;

/** Indian scripts join their letters, which spacing would part, and set marks above and below the line. */
export const indicFont: Partial<Record<keyof typeof font, TextStyle>> = {
  title: { lineHeight: 42, letterSpacing: 0 },
  section: { lineHeight: 30, letterSpacing: 0 },
  cardTitle: { lineHeight: 24 },
  body: { lineHeight: 22 },
  strong: { lineHeight: 22 },
  caption: { lineHeight: 20 },
  eyebrow: { fontSize: 13, lineHeight: 20, letterSpacing: 0, textTransform: 'none' },
  figure: { lineHeight: 42 },
};

/** For what floats above the page. Cards have none. */
export const lift = { boxShadow: '0 4px 16px rgba(11, 11, 15, 0.16)' } as const;
