import { vars } from 'nativewind';

/** What a colour means. Each has a solid value, and an `-ink` that stays readable on its 10% tint. */
export type Tone = 'primary' | 'pass' | 'hold' | 'fail' | 'quiet';

const light = {
  background: '#FAFBFC',
  card: '#FFFFFF',
  foreground: '#0F172A',
  muted: '#F1F5F9',
  border: '#E2E8F0',
  'on-solid': '#FFFFFF',
  primary: '#2563EB',
  pass: '#15803D',
  hold: '#B45309',
  fail: '#DC2626',
  quiet: '#475569',
  'primary-ink': '#1D4ED8',
  'pass-ink': '#166534',
  'hold-ink': '#92400E',
  'fail-ink': '#B91C1C',
  'quiet-ink': '#475569',
};

export type Colour = keyof typeof light;

const dark: Record<Colour, string> = {
  background: '#0F172A',
  card: '#1E293B',
  foreground: '#F8FAFC',
  muted: '#334155',
  border: '#334155',
  'on-solid': '#0F172A',
  primary: '#60A5FA',
  pass: '#4ADE80',
  hold: '#FBBF24',
  fail: '#F87171',
  quiet: '#CBD5E1',
  'primary-ink': '#93C5FD',
  'pass-ink': '#4ADE80',
  'hold-ink': '#FBBF24',
  'fail-ink': '#FCA5A5',
  'quiet-ink': '#CBD5E1',
};

const channels = (hex: string) =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(' ');

const look = (scheme: 'light' | 'dark', colours: Record<Colour, string>) => ({
  scheme,
  colours,
  /** A style that gives the class names beneath it their values. */
  tokens: vars(
    Object.fromEntries(
      Object.entries(colours).map(([name, hex]) => [
        `--${name}`,
        channels(hex),
      ]),
    ),
  ),
});

export const LOOKS = { light: look('light', light), dark: look('dark', dark) };

/** Signatures are drawn in this ink on this paper in both looks, as the PDF prints them. */
export const PAPER = { ink: light.foreground, paper: light.card };
