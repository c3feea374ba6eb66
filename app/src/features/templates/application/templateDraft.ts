import {
  blankPlan,
  planOf,
  type Stage,
  type TemplateWording,
} from '@site-records/domain';
import {
  readSetting,
  writeSetting,
} from '../../../infrastructure/database/settings';
import type { LocalDatabase } from '../../../infrastructure/database/localDatabase';

export interface TemplateDraft extends TemplateWording {
  /** What it was begun from, so that saving it days later still notices what others saved meanwhile. */
  base: { seq: number; version: number };
  /** The wording of that base. A draft left by release 0.1.0 has none. */
  from?: TemplateWording;
}

type Head = Omit<TemplateDraft, 'stages' | 'from'> & { stageIds: string[] };

/** One unsaved template on this device. Each stage is kept apart, so that a keystroke writes one stage and not a hundred. */
export class DraftStore {
  private written = new Set<object | undefined>();
  private latest: TemplateDraft | null = null;

  constructor(
    private readonly db: LocalDatabase,
    private readonly key: string,
  ) {}

  private setting(part = '') {
    return `draft template ${this.key} ${part}`.trim();
  }

  async read(): Promise<TemplateDraft | null> {
    const head = await readSetting<Head>(this.db.sql, this.setting());
    if (!head) {
      return null;
    }
    const kept = await Promise.all(
      head.stageIds.map(id =>
        readSetting<Stage>(this.db.sql, this.setting(id)),
      ),
    );
    const stages = kept.filter(stage => stage !== null);
    const from =
      (await readSetting<TemplateWording>(this.db.sql, this.setting('from'))) ??
      undefined;
    this.written = new Set([...stages, from]);
    // A draft left by release 0.1.0 has only a name and stages.
    const plan = planOf({ ...blankPlan(), ...head });
    return { name: head.name, ...plan, base: head.base, stages, from };
  }

  /** Null erases it. */
  async keep(draft: TemplateDraft | null): Promise<void> {
    this.latest = draft;
    const writing = this.db.write(async tx => {
      // Typing that outruns the disk is written once.
      if (this.latest !== draft) {
        return;
      }
      const stages = draft?.stages ?? [];
      const stageIds = stages.map(stage => stage.id);
      const before = await readSetting<Head>(tx.sql, this.setting());
      for (const id of before?.stageIds ?? []) {
        if (!stageIds.includes(id)) {
          await writeSetting(tx, this.setting(id), null);
        }
      }
      for (const stage of stages.filter(
        one => !before || !this.written.has(one),
      )) {
        await writeSetting(tx, this.setting(stage.id), stage);
      }
      const head = draft && {
        name: draft.name,
        ...planOf(draft),
        base: draft.base,
        stageIds,
      };
      await writeSetting(tx, this.setting(), head);
      if (!before || !draft || !this.written.has(draft.from)) {
        await writeSetting(tx, this.setting('from'), draft?.from ?? null);
      }
      this.written = new Set([...stages, draft?.from]);
    });
    await writing.catch(error => {
      this.written = new Set();
      throw error;
    });
  }
}
