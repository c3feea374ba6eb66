import { useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Colour } from '../pages/theme';
import { MostTextScale } from './textScale';

const KINDS = {
  title: 'font-sans text-2xl font-bold',
  longTitle: 'font-sans text-xl font-bold',
  heading: 'font-sans text-lg font-bold',
  strong: 'font-sans text-base font-semibold',
  body: 'font-sans text-base',
  label: 'font-sans text-sm font-semibold',
  small: 'font-sans text-sm',
  tag: 'font-sans text-xs font-semibold',
  caption: 'font-sans text-xs',
  section: 'font-sans text-xs font-semibold uppercase tracking-wider',
  mono: 'font-mono text-xs',
  code: 'font-mono text-2xl tracking-widest',
};

// Tailwind keeps only class names that it finds spelt out.
const COLOURS = {
  foreground: 'text-foreground',
  'on-solid': 'text-on-solid',
  quiet: 'text-quiet',
  primary: 'text-primary',
  pass: 'text-pass',
  hold: 'text-hold',
  fail: 'text-fail',
  'quiet-ink': 'text-quiet-ink',
  'primary-ink': 'text-primary-ink',
  'pass-ink': 'text-pass-ink',
  'hold-ink': 'text-hold-ink',
  'fail-ink': 'text-fail-ink',
} satisfies Partial<Record<Colour, string>>;

export type Ink = keyof typeof COLOURS;

interface Props extends TextProps {
  kind?: keyof typeof KINDS;
  ink?: Ink;
}

/** All text goes through this, for the app's fonts and colours. */
export function Words({
  kind = 'body',
  ink = 'foreground',
  className = '',
  ...rest
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={useContext(MostTextScale)}
      className={`${KINDS[kind]} ${COLOURS[ink]} ${className}`}
      {...rest}
    />
  );
}
