import {
  dotted,
  PRESENCES,
  siteClock,
  type PersonOnSite,
  type Presence,
  type Project,
} from '@site-records/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { DateField } from '../../../components/fields/DateField';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { Pill, type PillLook } from '../../../components/Pill';
import { SectionLabel } from '../../../components/SectionLabel';
import { SyncBanner } from '../../../components/SyncBanner';
import { MistakenVisits } from '../components/MistakenVisits';
import { WithSite } from '../components/WithSite';
import { useRegister } from '../hooks/useRegister';

const LOOKS: Record<Presence, Omit<PillLook, 'label'>> = {
  signed_in: { tone: 'pass', icon: LogIn },
  signed_out: { icon: LogOut },
  not_signed_out: { tone: 'hold', icon: CircleAlert },
};

function PersonRow(props: {
  person: PersonOnSite;
  timeZone: string;
  onPress?(): void;
}) {
  const { personName, company, phone, presence, signInAt, signOutAt } =
    props.person;
  const clock = (at: string) => siteClock(at, props.timeZone);
  const times = signOutAt
    ? `${clock(signInAt)} to ${clock(signOutAt)}`
    : `From ${clock(signInAt)}`;
  return (
    <RowCard
      title={personName}
      detail={dotted(company, phone)}
      onPress={props.onPress}
    >
      <Pill label={PRESENCES[presence]} {...LOOKS[presence]} />
      <Pill label={times} />
    </RowCard>
  );
}

function Register({ project }: { project: Project }) {
  const { read, date, isToday, showDate, opener, scan, back } =
    useRegister(project);
  const people = read.data?.people;
  const onSite = people?.filter(one => one.presence === 'signed_in').length;
  return (
    <ListScreen
      title="Sign-in register"
      subtitle={project.name}
      onBack={back}
      read={read}
      rows={people}
      keyOf={person => person.key}
      renderRow={person => (
        <PersonRow
          person={person}
          timeZone={project.timeZone}
          onPress={opener(person)}
        />
      )}
      empty={
        <NothingYet
          icon={Users}
          title={isToday ? 'Nobody has signed in today' : 'Nobody signed in'}
          advice="Workers sign in with the site's QR code, or you can scan their pass."
        />
      }
      footer={
        <MistakenVisits
          project={project}
          date={date}
          visits={people?.flatMap(one => one.visits) ?? []}
        />
      }
      bar={<Button icon={ScanLine} label="Scan pass" onPress={scan} />}
    >
      <SyncBanner />
      <DateField label="Day" value={date} onChange={showDate} />
      {!!people?.length && (
        <SectionLabel
          text={dotted(
            isToday && `${onSite} on site`,
            `${people.length} attended`,
          )}
        />
      )}
    </ListScreen>
  );
}

export function RegisterScreen() {
  return <WithSite>{({ project }) => <Register project={project} />}</WithSite>;
}
