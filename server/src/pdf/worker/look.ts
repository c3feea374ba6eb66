import type { Tone } from '../document';
import type { FontName } from './fontList';

export const COLOURS = {
  ink: '#0F172A',
  quiet: '#475569',
  fill: '#F1F5F9',
  border: '#E2E8F0',
  primary: '#2563EB',
  paper: '#FFFFFF',
};

/** `mark` is a path on a 24-point grid. */
export const TONES: Record<Tone, { ink: string; tint: string; mark?: string }> =
  {
    pass: { ink: '#166534', tint: '#E7F2EB', mark: 'M4 12l5 5L20 6' },
    fail: { ink: '#B91C1C', tint: '#FBE9E9', mark: 'M6 6l12 12M18 6L6 18' },
    hold: { ink: '#92400E', tint: '#F7EDE6', mark: 'M12 4v10M12 19v0.5' },
    quiet: { ink: COLOURS.quiet, tint: '#ECEEF0' },
  };

export interface TextStyle {
  font: FontName;
  size: number;
  colour: string;
}

const type = (font: FontName, size: number, colour = COLOURS.ink) => ({
  font,
  size,
  colour,
});

export const TYPE = {
  body: type('regular', 9),
  strong: type('semibold', 9),
  quiet: type('regular', 9, COLOURS.quiet),
  warning: type('semibold', 9, TONES.fail.ink),
  mono: type('mono', 8.25),
  title: type('bold', 18),
  subtitle: type('regular', 11.25),
  heading: type('bold', 11.25),
  eyebrow: type('semibold', 9, COLOURS.quiet),
  label: type('semibold', 7.5, COLOURS.quiet),
  small: type('regular', 7),
  caption: type('regular', 7.5),
  footer: type('regular', 7.5, COLOURS.quiet),
} satisfies Record<string, TextStyle>;

/** A4, in points. Content runs from `top` to `bottom`. */
export const PAGE = {
  left: 36,
  width: 523.28,
  top: 36,
  bottom: 786,
  footer: 796,
};
