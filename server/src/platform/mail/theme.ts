/** The app's colors. Mail programs want them inline, and take the dark ones from a style sheet if at all. */
export const colors = {
  bar: '#FFD600',
  ink: '#1A2233',
  action: '#4A53C6',
  link: '#3B3E9A',
  page: '#F6F7FB',
  card: '#FFFFFF',
  rule: '#E6E6EC',
  outline: '#C4D3FF',
  quiet: '#4B4B57',
};

export const tints = {
  info: { fill: '#E6EDFF', edge: '#C4D3FF' },
  accent: { fill: '#E1D7FF', edge: '#CBBBFA' },
  warning: { fill: '#FFF8E1', edge: '#F3E0A3' },
  success: { fill: '#E8F5ED', edge: '#BFE0CB' },
  danger: { fill: '#FFEDE6', edge: '#FBCDBC' },
  neutral: { fill: '#F3F3F6', edge: '#E6E6EC' },
};
export type Tint = keyof typeof tints;

export const darkScheme = `@media (prefers-color-scheme:dark){
body,.page{background:#17171D!important}
.card{background:#252530!important;border-color:#252530!important}
.bar{background:#1A2233!important}
.tint{background:#30303E!important;border-color:#454556!important}
h1,p{color:#F3F3F6!important}
.brand{color:#FFD600!important}
.quiet{color:#B4B4C2!important}
a,.other{color:#9DB4FF!important}
.main{background:#9DB4FF!important;border-color:#9DB4FF!important;color:#17171D!important}
}`;
