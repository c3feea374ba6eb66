import { withPoints, type Stage } from '../../itp';
import { newId } from '../../records';
import { blankPlan, type TemplateWording } from '../blanks';
import { frame, roof } from './carpentry';
import { footings, slab } from './concrete';
import { handover, waterproofing } from './finishes';
import { BUILDER, CERTIFIER, CLIENT, ENGINEER } from './outline';

export const STARTER_CAUTION =
  'A starting point only. Check every item against the project’s drawings and specification, and add their limits.';

/** The first party does the work. We are the builder, who may be that party. */
function starter(
  key: string,
  name: string,
  stages: () => Stage[],
  names: string[],
  details: string[] = [],
) {
  const wording = (): TemplateWording => {
    const parties = names.map((party, at) => ({
      name: party,
      doesWork: at === 0,
      us: party === BUILDER,
    }));
    return {
      ...blankPlan(),
      name,
      parties,
      details: details.map(label => ({ id: newId(), label, unit: '' })),
      stages: stages().map(stage => withPoints(stage, parties)),
    };
  };
  return { key, name, wording };
}

const CONCRETE = ['Concreter', BUILDER, ENGINEER];
const POUR_DETAILS = ['Drawing and revision', 'Mix'];

/** They point to the project's documents, and give no clause numbers or limits of their own. */
export const STARTER_TEMPLATES = [
  starter('footings', 'Footings', footings, CONCRETE, POUR_DETAILS),
  starter('slab', 'Slab on ground', slab, CONCRETE, POUR_DETAILS),
  starter('frame', 'Frame', frame, ['Carpenter', BUILDER, CERTIFIER]),
  starter('roof', 'Roof', roof, ['Roofer', BUILDER]),
  starter('waterproofing', 'Wet-area waterproofing', waterproofing, [
    'Waterproofer',
    BUILDER,
  ]),
  starter('handover', 'Pre-handover', handover, [BUILDER, CLIENT]),
];
