import {
  cameBefore,
  field,
  formatAtSite,
  leavingInstant,
  refuse,
  siteDate,
  visitsToEnd,
  type PersonOnSite,
  type Project,
} from '@site-records/domain';
import { useState } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { stateSignOut } from '../application/workGate';

export interface SignOutProps {
  project: Project;
  people: readonly PersonOnSite[];
  onClose(): void;
}

const fields = { time: field.text('The time that they left') };

const KNOCK_OFF_TIMES = ['15:00', '15:30', '16:00'];

export function useSignOut({ project, people, onClose }: SignOutProps) {
  const { timeZone } = project;
  const device = useDevice();
  const [now] = useState(() => device.platform.now().toISOString());
  const clock = formatAtSite(now, timeZone, 'HH:mm');
  const [unticked, setUnticked] = useState<string[]>([]);
  const ticked = people.filter(({ key }) => !unticked.includes(key));
  const cameToday = people.every(
    ({ openVisits: [visit] }) =>
      visit && siteDate(visit.signInAt, timeZone) === siteDate(now, timeZone),
  );
  // To the second, so that someone who signed in this minute can leave.
  const instantOf = (time: string) =>
    cameToday && time === clock ? now : leavingInstant(ticked, time, timeZone);

  const form = useFieldsForm({
    fields,
    // For an earlier day, any time that was filled in would be a guess.
    initial: { time: cameToday ? clock : null },
    async onSubmit({ time }) {
      const at = time && ticked.length > 0 && instantOf(time);
      if (!at) {
        throw refuse.invalid('Tick who left.');
      }
      if (Date.parse(at) > device.platform.now().getTime()) {
        throw refuse.invalid(
          `${formatAtSite(at, timeZone, 'h:mm a [on] ddd D MMM')} has not come yet.`,
        );
      }
      await stateSignOut(device, ticked, at);
      onClose();
    },
  });

  const leftAt = form.values.time ? instantOf(form.values.time) : undefined;
  const isPossible = (at: string) =>
    at <= now && ticked.some(person => cameBefore(person, at));
  return {
    form,
    leftAt,
    /** Those whom the time will be stated for. */
    leaving: ticked.filter(person => !leftAt || cameBefore(person, leftAt)),
    usualTimes: KNOCK_OFF_TIMES.flatMap(time => {
      const at = leavingInstant(ticked, time, timeZone);
      return at && isPossible(at)
        ? [[time, formatAtSite(at, timeZone, 'h:mm a')] as const]
        : [];
    }),
    rows: people.map(person => ({
      person,
      since: visitsToEnd(person)[0]?.signInAt ?? person.signInAt,
      ticked: ticked.includes(person),
      tick: (is: boolean) =>
        setUnticked(keys =>
          is ? keys.filter(key => key !== person.key) : [...keys, person.key],
        ),
    })),
  };
}
