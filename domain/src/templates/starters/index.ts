import { frame, roof } from './carpentry';
import { footings, slab } from './concrete';
import { handover, waterproofing } from './finishes';

export const STARTER_CAUTION =
  'A starting point only. Check every item against the project’s drawings and specification, and add their limits.';

/** They point to the project's documents, and give no clause numbers or limits of their own. */
export const STARTER_TEMPLATES = [
  { key: 'footings', name: 'Footings', stages: footings },
  { key: 'slab', name: 'Slab on ground', stages: slab },
  { key: 'frame', name: 'Frame', stages: frame },
  { key: 'roof', name: 'Roof', stages: roof },
  {
    key: 'waterproofing',
    name: 'Wet-area waterproofing',
    stages: waterproofing,
  },
  { key: 'handover', name: 'Pre-handover', stages: handover },
] as const;
