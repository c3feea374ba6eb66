import {
  dotted,
  formatAtSite,
  memberName,
  memberType,
  siteClock,
  siteDateTime,
  visitsToEnd,
  type SiteAttendance,
} from '@site-records/domain';
import { Chips } from '../../../components/Chips';
import { CheckField } from '../../../components/fields/CheckField';
import { bound } from '../../../components/fields/FormField';
import { TimeField } from '../../../components/fields/TimeField';
import { SubmitBar } from '../../../components/FormScreen';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useRecord } from '../../../hooks/useRecords';
import { useSignOut, type SignOutProps } from '../hooks/useSignOut';

const Remark = ({ text }: { text: string }) => (
  <Words kind="small" ink="quiet">
    {text}
  </Words>
);

function Statement({
  stated: { leftAt, at, by },
  timeZone,
}: {
  stated: SiteAttendance['statedSignOuts'][number];
  timeZone: string;
}) {
  const member = useRecord(memberType, by).data;
  const who = member ? ` by ${memberName(member)}` : '';
  return (
    <Remark
      text={`Left at ${siteClock(leftAt, timeZone)}, stated${who} on ${siteDateTime(at, timeZone)}.`}
    />
  );
}

/** All that is known of one visit's end. */
function Known({
  visit,
  timeZone,
}: {
  visit: SiteAttendance;
  timeZone: string;
}) {
  const { signInAt, signOutAt, statedSignOuts } = visit;
  const out = signOutAt ? `, and out ${siteDateTime(signOutAt, timeZone)}` : '';
  return (
    <>
      <Remark text={`Signed in ${siteDateTime(signInAt, timeZone)}${out}.`} />
      {statedSignOuts.map(stated => (
        <Statement key={stated.id} stated={stated} timeZone={timeZone} />
      ))}
    </>
  );
}

/** Staff state when one person left, or many. */
export function SignOutSheet(props: SignOutProps) {
  const { project, people, onClose } = props;
  const { timeZone } = project;
  const { form, leftAt, leaving, usualTimes, rows } = useSignOut(props);
  const one = people.length === 1 ? people[0] : undefined;
  const time = bound<string | null>(form, 'time');
  const action = one?.presence === 'signed_out' ? 'Save time' : 'Sign out';
  return (
    <Sheet
      title={`When did ${one?.personName ?? 'they'} leave?`}
      onClose={onClose}
      bar={
        <SubmitBar
          form={form}
          label={one ? action : `Sign out ${leaving.length}`}
        />
      }
    >
      <TimeField
        label="Left at"
        timeZone={timeZone}
        hint={`${leftAt ? formatAtSite(leftAt, timeZone, '[On] ddd D MMM[. ]') : ''}Your name, and the time now, are kept with it.`}
        {...time}
      />
      {usualTimes.length > 0 && (
        <Chips label="Usual times" choices={usualTimes} {...time} />
      )}
      {one
        ? visitsToEnd(one).map(visit => (
            <Known key={visit.id} visit={visit} timeZone={timeZone} />
          ))
        : rows.map(({ person, since, ticked, tick }) => (
            <CheckField
              key={person.key}
              label={dotted(
                person.personName,
                person.company,
                `in at ${siteClock(since, timeZone)}`.replace(/ /g, '\u00a0'),
                ticked && !leaving.includes(person) && 'later, so stays in',
              )}
              value={ticked}
              onChange={tick}
            />
          ))}
    </Sheet>
  );
}
