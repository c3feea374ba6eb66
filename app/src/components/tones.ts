import type { Tone } from '../pages/theme';

export const TINT: Record<Tone, string> = {
  primary: 'bg-primary/10',
  pass: 'bg-pass/10',
  hold: 'bg-hold/10',
  fail: 'bg-fail/10',
  quiet: 'bg-quiet/10',
};

export const SOLID: Record<Tone, string> = {
  primary: 'bg-primary',
  pass: 'bg-pass',
  hold: 'bg-hold',
  fail: 'bg-fail',
  quiet: 'bg-quiet',
};
