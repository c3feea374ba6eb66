import { itemsField, type ChecklistItem } from '../itp';
import { checked } from '../records';

const ITEMS = {
  access: 'Site fencing, gates and signs are in place and secure',
  walkways: 'Walkways and exits are clear, and waste is in the bins',
  ppe: 'Everyone is wearing the protective equipment that their task needs',
  inducted: 'Everyone on site is inducted and signed in',
  swms: 'High-risk work under way follows a current SWMS',
  edges: 'Open edges, voids and penetrations are guarded or covered',
  scaffold: 'Scaffolds are complete and tagged, and ladders are secured',
  excavations: 'Excavations are barricaded, and benched or shored',
  electrical: 'Leads and tools are tagged, off the ground and on an RCD',
  plant: 'Mobile plant is pre-started and kept apart from people',
  dust: 'Dust is controlled where concrete, stone or tile is cut',
  chemicals: 'Chemicals are labelled and stored, with safety data sheets',
  emergency: 'The first aid kit and extinguishers are in date and in reach',
  amenities: 'Toilets, drinking water and shade are available',
};

/** The walk that every company has before it writes its own. */
export const starterWalk = (): { name: string; items: ChecklistItem[] } => ({
  name: 'General site safety walk',
  items: checked(
    itemsField.is.schema,
    Object.entries(ITEMS).map(([id, text]) => ({ id, text })),
  ),
});
