import { dotted, type Project } from '@site-records/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/fields/DateField';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { Notice } from '../../../components/Notice';
import { SectionLabel } from '../../../components/SectionLabel';
import { SyncBanner } from '../../../components/SyncBanner';
import { MistakenVisits } from '../components/MistakenVisits';
import { PersonRow } from '../components/PersonRow';
import { SignOutSheet } from '../components/SignOutSheet';
import { WithSite } from '../components/WithSite';
import { useRegister } from '../hooks/useRegister';

function Register({ project }: { project: Project }) {
  const { read, date, isToday, showDate, opener, scan, back, ...view } =
    useRegister(project);
  const { stillIn, stillInYesterday, leaving, signOut } = view;
  const people = read.data?.people;
  const onSite = people?.filter(one => one.presence === 'signed_in').length;
  return (
    <>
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
            date={date}
            onPress={opener(person)}
            onSignOut={() => signOut([person])}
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
        bar={
          <View className="flex-row gap-2">
            {stillIn.length > 1 && (
              <Button
                kind="plain"
                icon={LogOut}
                label="Sign out all"
                onPress={() => signOut(stillIn)}
                className="shrink grow"
              />
            )}
            <Button
              icon={ScanLine}
              label="Scan pass"
              onPress={scan}
              className="shrink grow"
            />
          </View>
        }
      >
        <SyncBanner />
        <DateField label="Day" value={date} onChange={showDate} />
        {stillInYesterday > 0 && (
          <Notice
            tone="hold"
            icon={CircleAlert}
            text={`${stillInYesterday} not signed out yesterday`}
            onPress={view.showYesterday}
          />
        )}
        {!!people?.length && (
          <SectionLabel
            text={dotted(
              isToday && `${onSite} on site`,
              `${people.length} attended`,
            )}
          />
        )}
      </ListScreen>
      {leaving.length > 0 && (
        <SignOutSheet
          project={project}
          people={leaving}
          onClose={() => signOut([])}
        />
      )}
    </>
  );
}

export function RegisterScreen() {
  return <WithSite>{({ project }) => <Register project={project} />}</WithSite>;
}
