import {
  releaseRequestType,
  resultsFingerprint,
  stageResultId,
} from '@site-records/domain';
import {
  cancelRequests,
  giveNotice,
} from '../../app/src/features/itp/application/requests';
import { apiClient } from '../../server/src/testing/apiClient';
import { openLink } from '../support/linkHolder';

const someRequest = async ({ dice }, { records }) =>
  dice.pick(await records.list(releaseRequestType, { statuses: ['open'] }));

/** Asking for releases, and the engineer who answers by link meanwhile. */
export const LINK_WORK = {
  async askForRelease(world, device) {
    const { dice, job } = world;
    const lot = {
      itpId: dice.pick(job.itpIds),
      stageId: dice.pick(job.stages).id,
    };
    const value = world.word();
    const inspectAt = new Date().toISOString();
    await giveNotice(device, [lot], {
      party: 'Engineer',
      name: value,
      inspectAt,
    });
    world.saved.push({ value, by: device.account.memberId });
  },

  async cancelRequest(world, device) {
    const request = await someRequest(world, device);
    await (request && cancelRequests(device, [request]));
  },

  /** The engineer answers on the page that they opened last time, or on a fresh one. */
  async answerByLink(world, device) {
    const { dice, server } = world;
    const request = await someRequest(world, device);
    const { body } = await apiClient(server.url, device.account).post(
      `/release-requests/${request?.id}/link`,
    );
    const fresh = body.url && { request, page: await openLink(body.url) };
    const held = dice.chance(0.3) ? world.openPage : fresh;
    world.openPage = fresh ?? world.openPage;
    if (held?.page.asks) {
      const decision = dice.pick(['conditions', 'refuse']);
      const note = world.word();
      const { status } = await held.page.answer(decision, note);
      world.answers.push({ ...held, decision, note, status });
      world.count(status === 200 ? 'answerKept' : 'answerTurnedAway');
    }
  },
};

const ASKING = {
  askForRelease: 5,
  answerByLink: 12,
  cancelRequest: 1,
  outcome: 12,
  sign: 1,
};

/** In place of the usual habits, in a storm with link holders. */
export const LINK_HABITS = {
  admin: ASKING,
  member: ASKING,
  subcontractor: { moveDefect: 1 },
};

/** An answer is kept once if its page said so, and otherwise not at all. Its conditions are outstanding, and no release stands for other results. */
export function checkAnswers(world, records) {
  const all = table =>
    records.filter(one => one.table === table).map(one => one.data);
  const kept = all('releaseRequest').flatMap(one => one.answers);
  for (const { request, page, decision, note, status } of world.answers) {
    const times = kept.filter(one => one.note === note).length;
    if (times !== Number(status === 200)) {
      world.violate(
        1,
        `the answer ${note} got ${status}, and is kept ${times} times`,
      );
    }
    const condition = all('releaseCondition').find(one => one.text === note);
    const line = all('itpSummary').find(one => one.itpId === request.itpId);
    const outstanding = line.openConditions?.some(
      ({ id }) => id === condition?.id,
    );
    if (times > 0 && decision === 'conditions' && !outstanding) {
      world.violate(1, `the condition ${note} is not outstanding`);
    }
    const others = world.job.stages.filter(({ id }) => id !== request.stageId);
    if (others.some(({ items }) => page.text.includes(items[0].text))) {
      world.violate(
        5,
        `a link to ${stageResultId(request.itpId, request.stageId)} showed another stage`,
      );
    }
  }
  for (const { id, results, countersignatures } of all('itpStageResult')) {
    if (
      countersignatures.some(one => one.covers !== resultsFingerprint(results))
    ) {
      world.violate(2, `a release of ${id} stands for other results`);
    }
  }
}
