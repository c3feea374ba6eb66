import { lotKey } from '../itp/lots';
import { derivedId, dotted, field, type ValuesOf } from '../records';

/** The levels of a full name, such as "Block A · Level 1 · Unit 3", which people may type with / or >. */
export const levelsOf = (fullName: string): string[] =>
  fullName
    .split(/ [/·] |[>›]/)
    .map(name => name.trim())
    .filter(Boolean);

/** The same for two spellings of one full name. */
export const locationKey = (fullName: string) =>
  dotted(...levelsOf(fullName).map(lotKey)) || lotKey(fullName);

/** The id of the location that first had this full name, so that two devices which both add it add one. */
export const firstLocationId = (projectId: string, fullName: string) =>
  derivedId(projectId, `location ${locationKey(fullName)}`);

/**
 * A record keeps its location's name as it was, in `location`, and this beside it.
 * So renaming or moving a location changes nothing that was signed.
 */
export const locationIdField = field
  .ref('Location', 'location')
  .optional()
  .bookkeeping();

export interface Located {
  projectId: string;
  location: string;
  locationId: string | null;
}

/** The id of a record's location, which need not exist. Release 0.1.0 stored only the name. */
export const locationOf = ({ projectId, location, locationId }: Located) =>
  locationId ?? (location ? firstLocationId(projectId, location) : null);

const namedFields = {
  id: field.ref('Location', 'location'),
  name: field.text('Location'),
};

/** A location, with its full name when it was chosen. */
export type NamedLocation = ValuesOf<typeof namedFields>;

export const namedLocationsField = field.list(
  field.group('Locations', namedFields),
  { max: 200 },
);
