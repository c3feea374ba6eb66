import { ActivityIndicator } from 'react-native';
import { useLook } from '../hooks/useLook';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Words, type Ink } from './Words';

const KINDS = {
  main: ['bg-primary', 'on-solid'],
  plain: ['border border-border bg-card', 'foreground'],
  danger: ['border border-border bg-card', 'fail-ink'],
  link: ['', 'primary-ink'],
  /** Looks disabled but takes the tap, so that the screen can say what is missing. */
  blocked: ['bg-muted', 'quiet'],
} satisfies Record<string, [string, Ink]>;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  busy?: boolean;
  /** For a screen reader, where the label alone does not say what it acts on. */
  spoken?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  busy,
  spoken,
  className = '',
}: Props) {
  const [surface, ink] = KINDS[kind];
  const { colours } = useLook();
  const size = kind === 'link' ? 'min-h-12 min-w-12' : 'min-h-[52px] px-3';
  return (
    <Tappable
      role="button"
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-xl active:opacity-70 ${size} ${surface} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && <Icon of={icon} ink={ink} />
      )}
      <Words
        kind={kind === 'link' ? 'label' : 'strong'}
        ink={ink}
        className="shrink text-center"
      >
        {label}
      </Words>
    </Tappable>
  );
}

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress(): void;
  outlined?: boolean;
  busy?: boolean;
  disabled?: boolean;
  ink?: Ink;
  /** Meant to be tapped over and over, so each quick tap counts. */
  repeats?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  outlined,
  busy,
  disabled,
  ink,
  repeats,
}: IconButtonProps) {
  const { colours } = useLook();
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={busy || disabled}
      repeats={repeats}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-xl active:bg-muted ${
        outlined ? 'border border-border bg-card' : ''
      } ${disabled ? 'opacity-30' : ''}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours.quiet} />
      ) : (
        <Icon
          of={icon}
          ink={ink ?? (outlined ? 'quiet' : 'foreground')}
          size={outlined ? 20 : 22}
        />
      )}
    </Tappable>
  );
}
