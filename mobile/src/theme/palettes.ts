export type Tone =
  'info' | 'violet' | 'warning' | 'success' | 'danger' | 'neutral';

interface ToneColors {
  fill: string;
  border: string;
  text: string;
}

/** The mark's colors, the same in both schemes. */
export const brand = { yellow: '#FFD600', navy: '#1A2233', white: '#FFFFFF' };

const lightColors = {
  bar: brand.yellow,
  onBar: brand.navy,
  barChosen: brand.navy,
  onBarChosen: brand.yellow,
  page: '#F6F7FB',
  card: '#FFFFFF',
  track: '#ECECF2',
  rule: '#E6E6EC',
  fieldBorder: '#D1D1DB',
  text: brand.navy,
  quiet: '#4B4B57',
  placeholder: '#70707E',
  action: '#4A53C6',
  onAction: '#FFFFFF',
  actionBorder: '#C3D3FF',
  link: '#3B3E9A',
  accent: '#5C6CDE',
  chosen: brand.navy,
  onChosen: '#FFFFFF',
  positive: '#3C9560',
  star: '#FFB800',
  starEdge: '#B97A00',
  badge: '#B0342C',
  onBadge: '#FFFFFF',
  scrim: 'rgba(16, 20, 32, 0.5)',
  map: {
    land: '#F4F5F1',
    water: '#C9DBF3',
    coast: '#B3C8E8',
    county: '#D5D6E0',
    state: '#9A9CB5',
    built: '#8B87D0',
    label: '#565B6E',
  },
};

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
  shadows: { card: string; raised: string };
}

export const light: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    info: { fill: '#E6EDFF', border: '#C3D3FF', text: '#3B3E9A' },
    violet: { fill: '#E1D7FF', border: '#CBBBFA', text: '#3B3E9A' },
    warning: { fill: '#FFF8E1', border: '#F3E2A4', text: '#7A5200' },
    success: { fill: '#E8F5ED', border: '#C5E5D1', text: '#2C7045' },
    danger: { fill: '#FFEDE6', border: '#FFD3C4', text: '#B0342C' },
    neutral: { fill: '#F3F3F6', border: '#E0E0E8', text: '#4B4B57' },
  },
  shadows: {
    card: '0 1px 2px rgba(26, 34, 51, 0.1)',
    raised: '0 4px 14px rgba(26, 34, 51, 0.22)',
  },
};

export const dark: Theme = {
  isDark: true,
  colors: {
    bar: brand.navy,
    onBar: '#F3F3F6',
    barChosen: brand.yellow,
    onBarChosen: brand.navy,
    page: '#17171D',
    card: '#252530',
    track: '#33333F',
    rule: '#363644',
    fieldBorder: '#525264',
    text: '#F3F3F6',
    quiet: '#A0A0B0',
    placeholder: '#9292A3',
    action: '#9DB4FF',
    onAction: '#141A33',
    actionBorder: '#4A5688',
    link: '#9DB4FF',
    accent: '#8496F5',
    chosen: brand.yellow,
    onChosen: brand.navy,
    positive: '#5CC489',
    star: '#FFC933',
    starEdge: '#FFC933',
    badge: '#FF9E91',
    onBadge: '#2B0F0C',
    scrim: 'rgba(0, 0, 0, 0.62)',
    map: {
      land: '#20212A',
      water: '#16233B',
      coast: '#26385A',
      county: '#32333F',
      state: '#5D6078',
      built: '#7F86E8',
      label: '#A0A0B0',
    },
  },
  tones: {
    info: { fill: '#252D4F', border: '#364273', text: '#B8C8FF' },
    violet: { fill: '#332A57', border: '#4A3E7C', text: '#D3C5FF' },
    warning: { fill: '#382F16', border: '#564820', text: '#F5D27A' },
    success: { fill: '#1B3527', border: '#2A503A', text: '#8FDBAC' },
    danger: { fill: '#412523', border: '#633632', text: '#FFAFA3' },
    neutral: { fill: '#30303C', border: '#40404E', text: '#C4C4D0' },
  },
  shadows: {
    card: '0 1px 2px rgba(0, 0, 0, 0.3)',
    raised: '0 4px 14px rgba(0, 0, 0, 0.55)',
  },
};
