import {
  itpStageResultType,
  memberType,
  restorationsIn,
  restorationType,
} from '@site-records/domain';
import { phoneOf, unlessRefused } from './phone';
import { checkShutOut } from './shutOut';

const DAY_MS = 24 * 60 * 60_000;

export async function backUp(world) {
  const restore = await world.server.backUp();
  const stages = await world.onServer().list(itpStageResultType);
  const signed = new Set(stages.filter(one => one.locked).map(one => one.id));
  world.loseServer = async () => {
    [{ code: world.restoreCode }] = await restore();
    world.count('restore');
    // A signature that the backup lacks may find that another has taken its place.
    world.firstSigned = new Map(
      [...world.firstSigned].filter(([id]) => signed.has(id)),
    );
  };
}

/** Ends the time for which resent work waits. */
export const letAWeekPass = ({ server, companyId }) =>
  server.context.ledger.write(companyId, async tx => {
    const confirmedAt = new Date(Date.now() - 8 * DAY_MS).toISOString();
    const latest = (await restorationsIn(tx)).at(-1);
    tx.put(restorationType, { ...latest, confirmedAt });
  });

export async function changeAccess(world, change) {
  const { records, writer } = world.phones[0].device;
  const mover = await records.get(memberType, world.moverId);
  await writer.update(memberType, mover, change).catch(unlessRefused);
}

/** What only some storms have: for each, the most times that it happens, and what it does. */
export const UPHEAVALS = {
  /** A backup, then its restore; and then either the same backup again, or a newer one. */
  serverLoss: [
    4,
    (world, turn) =>
      turn === 0 || (turn === 2 && world.dice.chance(0.5))
        ? backUp(world)
        : world.loseServer(),
  ],

  /** A phone's backup is put on another, which its owner uses as well, at once or much later. */
  copiedPhone: [
    2,
    async world => {
      const original = world.dice.pick(world.phones);
      world.phones.push(await phoneOf(world, original.person, original));
    },
  ],

  accessChange: [
    4,
    async world => {
      const only = projectId => ({
        allProjects: false,
        projectIds: [projectId],
      });
      const change = world.dice.pick([
        ...world.projectIds.map(only),
        { allProjects: true, role: 'member' },
        { role: 'subcontractor' },
        { status: 'removed' },
        { status: 'invited' },
      ]);
      await changeAccess(world, change);
      await world.phones[0].sync();
      await checkShutOut(
        world,
        world.phones.find(({ person }) => person.id === world.moverId),
      );
    },
  ],
};
