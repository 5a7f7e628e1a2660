export type Tone = 'amber' | 'blue' | 'violet' | 'cyan' | 'green' | 'red' | 'grey';

type SurfaceColor = 'page' | 'card' | 'panel' | 'hairline' | 'outline' | 'backdrop';
export type ForegroundColor = Tone | 'text' | 'secondary' | 'accent' | 'onAccent' | 'gold';

export interface Theme {
  isDark: boolean;
  colors: Record<SurfaceColor | ForegroundColor, string>;
  /** Each tone's color has a contrast of at least 4.5:1 on its fill. */
  fills: Record<Tone, string>;
}

export const NAVY_THEME: Theme = {
  isDark: true,
  colors: {
    page: '#00182A',
    card: '#1E2A3B',
    panel: '#293545',
    hairline: '#22364E',
    outline: '#4975A9',
    backdrop: '#000000A6',
    text: '#FFFFFF',
    secondary: '#A0AEC0',
    accent: '#42A5F5',
    onAccent: '#00182A',
    gold: '#FFD700',
    amber: '#FFA726',
    blue: '#4CAAF6',
    violet: '#AB89F8',
    cyan: '#00BCD4',
    green: '#58B75C',
    red: '#FF7575',
    grey: '#A0AEC0',
  },
  fills: {
    amber: '#403D38',
    blue: '#233C57',
    violet: '#2E3157',
    cyan: '#1A4052',
    green: '#253E3E',
    red: '#403442',
    grey: '#323E4F',
  },
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    page: '#F5F6FA',
    card: '#FFFFFF',
    panel: '#F0F0F4',
    hairline: '#E8E8EC',
    outline: '#8D8DA1',
    backdrop: '#00182A80',
    text: '#1A1A2E',
    secondary: '#6C6C80',
    accent: '#0A6FC1',
    onAccent: '#FFFFFF',
    gold: '#A26000',
    amber: '#A26000',
    blue: '#0A6FC1',
    violet: '#7841F5',
    cyan: '#007888',
    green: '#367B38',
    red: '#DB0000',
    grey: '#5C718B',
  },
  fills: {
    amber: '#FFF2DE',
    blue: '#E3F2FE',
    violet: '#EEE7FE',
    cyan: '#D9F5F9',
    green: '#E4F3E5',
    red: '#FFE9E9',
    grey: '#F1F3F6',
  },
};

export const RADIUS = { badge: 6, thumbnail: 8, card: 12, section: 16, chip: 20, sheet: 24 } as const;
export const GUTTER = 16;
export const SECTION_GAP = 24;
export const TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 640;
export const MAX_TEXT_SCALE = 2;
/** For a title and the text buttons that share its line. */
export const MAX_HEADER_TEXT_SCALE = 1.3;
/** For what should stay on one line: figures, single-line inputs, and the labels of buttons and segments. */
export const MAX_FIGURE_TEXT_SCALE = 1.5;
export const ENTRANCE_MS = 250;
export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.3)';

export const FONTS = {
  regular: 'IBMPlexSansArabic_400Regular',
  semiBold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
} as const;

export const TYPOGRAPHY = {
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  subtitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 24 },
  title: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 28 },
  figure: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 30 },
  headline: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 36 },
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 42 },
} as const;
