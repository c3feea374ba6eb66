import {
  hoursText,
  weatherReadings,
  type SiteDay,
  type Workforce,
} from '@site-records/domain';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Icon, type Glyph } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import { weatherIcon } from './weatherIcon';

interface FigureProps {
  icon: Glyph;
  name: string;
  /** Null where nothing is known, and the prompt stands in. */
  value: string | null;
  caption: string;
  prompt: string;
  onPress(): void;
}

function Figure({ icon, name, value, caption, prompt, onPress }: FigureProps) {
  const ink = value === null ? 'primary' : 'foreground';
  return (
    <Tappable
      role="button"
      aria-label={
        value === null
          ? `${prompt} ${name.toLowerCase()}`
          : `${name}: ${value} ${caption}`
      }
      onPress={onPress}
      className="flex-1 rounded-2xl border border-border bg-card p-2.5 active:opacity-70"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon of={icon} ink={ink} size={16} />
        <Words kind="label" ink={ink} numberOfLines={1} className="shrink">
          {value ?? prompt}
        </Words>
      </View>
      <Words kind="caption" ink="quiet" numberOfLines={2}>
        {value === null ? name.toLowerCase() : caption}
      </Words>
    </Tappable>
  );
}

function sourceOf({ counted, signedIn, inCrews }: Workforce): string {
  if (counted !== null) {
    return signedIn > 0 ? `counted; ${signedIn} signed in` : 'counted';
  }
  if (signedIn === 0) {
    return 'in crews';
  }
  return inCrews > 0 ? 'with crews' : 'from sign-ins';
}

interface Props {
  day: SiteDay | undefined;
  onWeather(): void;
  onWorkforce(): void;
  onDelay(): void;
}

export function DayFigures({ day, onWeather, onWorkforce, onDelay }: Props) {
  const { written, workforce, delayMinutes } = day ?? {};
  const readings = written ? weatherReadings(written) : '';
  return (
    <View className="flex-row gap-2">
      <Figure
        icon={weatherIcon(written?.weather)}
        name="Weather"
        prompt="Enter"
        value={written?.weather || (readings ? '–' : null)}
        caption={readings || 'weather'}
        onPress={onWeather}
      />
      <Figure
        icon={Users}
        name="Workforce"
        prompt="Count"
        value={workforce?.total?.toString() ?? null}
        caption={workforce ? sourceOf(workforce) : ''}
        onPress={onWorkforce}
      />
      <Figure
        icon={Timer}
        name="Delay"
        prompt="Log"
        value={delayMinutes ? hoursText(delayMinutes) : null}
        caption="delay"
        onPress={onDelay}
      />
    </View>
  );
}
