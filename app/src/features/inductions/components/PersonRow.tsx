import {
  dotted,
  PRESENCES,
  siteDate,
  standingStatement,
  timeFrom,
  type PersonOnSite,
  type Presence,
} from '@site-records/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { Pill, type PillLook } from '../../../components/Pill';

const LOOKS: Record<Presence, Omit<PillLook, 'label'>> = {
  signed_in: { tone: 'pass', icon: LogIn },
  signed_out: { icon: LogOut },
  not_signed_out: { tone: 'hold', icon: CircleAlert },
};

interface Props {
  person: PersonOnSite;
  date: string;
  timeZone: string;
  onPress?(): void;
  onSignOut(): void;
}

/** First to last, or each stint where one passes midnight. */
function timesOf({ person, date, timeZone }: Props): string[] {
  const stints = person.stints.map(({ visit, end }) => [visit.signInAt, end]);
  const overnight = stints
    .flat()
    .some(at => at && siteDate(at, timeZone) !== date);
  const spans = overnight ? stints : [[person.signInAt, person.signOutAt]];
  const texts = spans.map(span => {
    const [from, to] = span.map(at => at && timeFrom(date, at, timeZone));
    return to ? `${from} to ${to}` : `From ${from}`;
  });
  return [...new Set(texts)];
}

export function PersonRow(props: Props) {
  const { personName, company, phone, presence, visits } = props.person;
  const isOut = presence === 'signed_out';
  const byStaff = isOut && visits.some(standingStatement);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <RowCard
          title={personName}
          detail={dotted(company, phone)}
          onPress={props.onPress}
        >
          <Pill
            label={byStaff ? 'Signed out by staff' : PRESENCES[presence]}
            {...LOOKS[presence]}
          />
          {timesOf(props).map(times => (
            <Pill key={times} label={times} />
          ))}
        </RowCard>
      </View>
      <IconButton
        outlined
        icon={isOut ? Clock : LogOut}
        ink={isOut ? undefined : 'primary'}
        label={
          isOut ? `Change when ${personName} left` : `Sign out ${personName}`
        }
        onPress={props.onSignOut}
      />
    </View>
  );
}
