// Every colour, size and type style of the app. Red means "act" and black means "selected".
import type { TextStyle } from 'react-native';

export const colors = {
  page: '#FFFFFF',
  inset: '#F9FAFB',
  soft: '#F4F4F4',
  pressed: '#E5E7EB',
  outline: '#E5E7EB',
  divider: '#F3F4F6',
  /** Control outlines and chevrons, which need a contrast of 3. */
  control: '#848B98',
  scrim: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',

  ink: '#111111',
  inkPressed: '#2B2B2B',
  secondary: '#5F6673',
  onDark: '#FFFFFF',
  onDarkSecondary: 'rgba(255, 255, 255, 0.72)',
  onDarkFaint: 'rgba(255, 255, 255, 0.55)',
  onDarkFill: 'rgba(255, 255, 255, 0.1)',
  onDarkAction: '#F87171',
  rail: '#0B0B0F',
  railActive: 'rgba(214, 40, 40, 0.15)',

  action: '#D62828',
  actionPressed: '#B01F1F',
  actionTint: '#FEE2E2',
  actionTintPressed: '#FDD5D5',
  accent: '#C2410C',
  accentTint: '#FFF7ED',
  success: '#15803D',
  successTint: '#DCFCE7',
  warning: '#B45309',
  error: '#B91C1C',
  info: '#2563EB',
  infoTint: '#DBEAFE',
} as const;
export type Color = keyof typeof colors;

export const statusTones = {
  open: { fill: '#DBEAFE', text: '#1E40AF' },
  waiting: { fill: '#FEF3C7', text: '#92400E' },
  underWay: { fill: '#FEE2E2', text: '#991B1B' },
  done: { fill: '#DCFCE7', text: '#166534' },
  closed: { fill: '#E5E7EB', text: '#111111' },
  needsFixing: { fill: '#FEE2E2', text: '#B91C1C' },
} as const;
export type StatusTone = keyof typeof statusTones;

export const noticeTones = {
  info: { fill: '#EFF6FF', outline: '#BFDBFE', text: '#1E40AF' },
  success: { fill: '#F0FDF4', outline: '#86EFAC', text: '#166534' },
  warning: { fill: '#FFFBEB', outline: '#F59E0B', text: '#78350F' },
  danger: { fill: '#FEF2F2', outline: '#FCA5A5', text: '#B91C1C' },
} as const;
export type NoticeTone = keyof typeof noticeTones;

/** An icon's colour and the fill behind it. */
export const tints = {
  action: { icon: 'action', fill: 'actionTint' },
  accent: { icon: 'accent', fill: 'accentTint' },
  success: { icon: 'success', fill: 'successTint' },
  info: { icon: 'info', fill: 'infoTint' },
  neutral: { icon: 'ink', fill: 'soft' },
  onDark: { icon: 'onDark', fill: 'onDarkFill' },
} as const satisfies Record<string, { icon: Color; fill: Color }>;
export type Tint = keyof typeof tints;

export const mapColors = {
  water: '#D6E4F0',
  land: '#FBFAF8',
  neighbour: '#E9EBEE',
  coast: '#BCCBDA',
  province: '#DDDFE4',
  road: '#E6D9C0',
  label: colors.secondary,
  halo: colors.page,
  route: colors.action,
  emptyLeg: colors.control,
  trail: colors.info,
  origin: colors.success,
  destination: colors.action,
  vehicle: colors.info,
  stale: colors.control,
  selected: colors.ink,
  area: 'rgba(37, 99, 235, 0.1)',
} as const;

export const space = {
  none: 0,
  hair: 2,
  xs: 4,
  tight: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
} as const;
export type Space = keyof typeof space;

export const radius = {
  thumbnail: 8,
  tile: 10,
  card: 12,
  feature: 16,
  panel: 20,
  sheet: 24,
  round: 999,
} as const;

export const stroke = { thin: 1, thick: 2, active: 2.4 } as const;

export const iconSize = { inline: 14, small: 16, notice: 18, control: 20, tab: 24, large: 32 };
export type IconSize = keyof typeof iconSize;

export const size = {
  touch: 44,
  button: 48,
  chip: 34,
  dot: 6,
  newsDot: 8,
  badge: 18,
  check: 22,
  progress: 4,
  smallTile: 30,
  tile: 40,
  logo: 56,
  disc: 64,
  photo: 84,
  multiline: 88,
  choiceTile: 92,
  featureCard: 200,
  pin: 26,
  vehicleMarker: 20,
  caption: 320,
  dialog: 420,
  splitList: 400,
  rail: 240,
  sheet: 640,
  column: 720,
  content: 1200,
} as const;

export const mapSizes = {
  preview: 180,
  live: 360,
  list: 360,
  qr: 168,
  timelineDot: 28,
  badge: 96,
} as const;

export const breakpoints = { narrow: 360, roomy: 768, wide: 1024 } as const;

export const opacity = { disabled: 0.6, pressed: 0.7 } as const;

/** Values for `boxShadow`. Only what floats has one. */
export const shadow = {
  button: '0 2px 4px rgba(0, 0, 0, 0.15)',
  pin: '0 2px 4px rgba(0, 0, 0, 0.2)',
  tabBar: '0 -2px 10px rgba(0, 0, 0, 0.04)',
  sheet: '0 -16px 40px -16px rgba(0, 0, 0, 0.35)',
  floating: '0 8px 28px rgba(0, 0, 0, 0.18)',
} as const;

/** A `boxShadow` that outlines a box without moving anything. */
export const ring = (color: string): string => `0 0 0 ${stroke.thin}px ${color}`;

export const motionMs = { sheet: 220, splash: 320, camera: 600 } as const;

// One family a weight: Android ignores `fontWeight` on a bundled font.
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

function type(
  fontSize: number,
  lineHeight: number,
  weight: keyof typeof fonts,
  letterSpacing = 0,
): Required<Pick<TextStyle, 'fontSize' | 'lineHeight' | 'fontFamily' | 'letterSpacing'>> {
  return { fontSize, lineHeight, fontFamily: fonts[weight], letterSpacing };
}

export const typography = {
  headline: type(40, 48, 'extrabold', -0.5),
  title: type(28, 34, 'bold', -0.4),
  feature: type(26, 30, 'bold', -0.3),
  question: type(24, 30, 'bold', -0.3),
  section: type(20, 26, 'bold', -0.2),
  offerPrice: type(22, 28, 'extrabold', -0.3),
  price: type(18, 24, 'bold', -0.2),
  cardTitle: type(16, 22, 'semibold'),
  // Safari on an iPhone zooms the page when a field's text is under 16.
  input: type(16, 22, 'regular'),
  button: type(15, 20, 'semibold'),
  item: type(15, 20, 'medium'),
  body: type(14, 20, 'regular'),
  value: type(14, 20, 'medium'),
  strong: type(14, 20, 'semibold'),
  label: type(13, 18, 'semibold'),
  caption: type(13, 18, 'regular'),
  small: type(12, 16, 'regular'),
  chip: type(12, 16, 'semibold'),
  overline: type(11, 16, 'bold', 1.2),
  tab: type(11, 14, 'semibold'),
} as const;
export type TextVariant = keyof typeof typography;
