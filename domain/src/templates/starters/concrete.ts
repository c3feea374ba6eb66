import type { TableColumn } from '../../itp';
import { blankColumn } from '../blanks';
import {
  ARCHITECTURAL,
  BUILDER,
  ENGINEER,
  heldBy,
  PHOTO,
  reading,
  SPECIFICATION,
  stage,
  STRUCTURAL,
  witnessedBy,
  type Line,
} from './outline';

const column = (
  id: string,
  label: string,
  more: Partial<TableColumn> = {},
) => ({
  ...blankColumn(),
  id,
  label,
  ...more,
});

const SLUMP: Line[] = [
  [
    'Slump on arrival',
    'Within the specified range, with no water added on site unless approved',
    SPECIFICATION,
    reading('mm'),
  ],
];

const TRUCKS: Line[] = [
  [
    'Each truck',
    'Slump and time from batching as specified, with no water added on site unless approved',
    SPECIFICATION,
    {
      table: {
        rowName: 'truck',
        columns: [
          column('docket', 'Docket'),
          column('batched', 'Batched', { kind: 'time' }),
          column('placed', 'Placed', { kind: 'time' }),
          column('minutes', 'Minutes', {
            kind: 'minutes',
            unit: 'min',
            from: 'batched',
            to: 'placed',
          }),
          column('slump', 'Slump', { kind: 'number', unit: 'mm' }),
          column('volume', 'Volume', {
            kind: 'number',
            unit: 'm³',
            total: true,
          }),
          column('photo', 'Docket photo', { kind: 'photo' }),
        ],
      },
    },
  ],
];

const pour = (slump: Line[]) =>
  stage(
    'Pour',
    [
      [
        'Dockets match the specified mix',
        'Strength, slump and aggregate as specified',
        STRUCTURAL,
        PHOTO,
      ],
      ...slump,
      [
        'Test samples taken',
        'At the specified rate, and marked with this lot',
        SPECIFICATION,
      ],
      [
        'Concrete placed and compacted',
        'No cold joints; steel and cast-in items undisturbed',
        SPECIFICATION,
      ],
    ],
    witnessedBy(BUILDER),
  );

export const footings = () => [
  stage('Set-out', [
    [
      'Underground services located',
      'Current plans on site, and services marked on the ground',
      'Service authority plans',
    ],
    [
      'Boundaries and datum confirmed',
      'Pegs and benchmark match the survey',
      'Survey plan',
    ],
    ['Footings set out', 'Positions and setbacks as drawn', STRUCTURAL],
  ]),
  stage(
    'Excavation',
    [
      [
        'Founding material confirmed',
        'As the report describes, with no fill, roots or soft spots',
        'Geotechnical report',
        PHOTO,
      ],
      [
        'Depth of trenches and piers',
        'No less than drawn',
        STRUCTURAL,
        reading('mm'),
      ],
      ['Width and steps', 'As drawn', STRUCTURAL],
      ['Bases clean and dry', 'No loose soil or standing water', SPECIFICATION],
    ],
    witnessedBy(BUILDER, ENGINEER),
  ),
  stage(
    'Pre-pour',
    [
      [
        'Reinforcement size and layout',
        'As drawn, tied, and free of mud and loose rust',
        STRUCTURAL,
        PHOTO,
      ],
      ['Laps and corner bars', 'As detailed', STRUCTURAL],
      [
        'Least cover to steel',
        'No less than drawn, on firm supports',
        STRUCTURAL,
        reading('mm'),
      ],
      [
        'Starter bars and hold-down bolts fixed',
        'Position and embedment as drawn',
        STRUCTURAL,
      ],
      ['Pipes through footings sleeved or lagged', 'As detailed', STRUCTURAL],
    ],
    heldBy(BUILDER, ENGINEER),
  ),
  pour(SLUMP),
];

export const slab = () => [
  stage('Set-out and base', [
    [
      'Slab set out',
      'Dimensions, diagonals and setbacks as drawn',
      ARCHITECTURAL,
    ],
    [
      'Topsoil stripped and fill compacted',
      'As the report requires, with test results on file',
      'Geotechnical report',
    ],
    [
      'Under-slab services laid and tested',
      'Positions as drawn; inspection passed',
      'Hydraulic drawings',
      PHOTO,
    ],
    [
      'Formwork level and braced',
      'Levels, set-downs and rebates as drawn',
      ARCHITECTURAL,
    ],
  ]),
  stage(
    'Pre-pour',
    [
      [
        'Termite protection installed',
        'The specified system, with the installer’s record',
        SPECIFICATION,
        PHOTO,
      ],
      [
        'Vapour barrier lapped and taped',
        'No tears; sealed around every penetration',
        STRUCTURAL,
        PHOTO,
      ],
      ['Beam sizes and slab depth', 'No less than drawn', STRUCTURAL],
      [
        'Mesh, bars and trimmers',
        'Size, laps and position as drawn',
        STRUCTURAL,
        PHOTO,
      ],
      [
        'Least cover to steel',
        'No less than drawn, on firm supports',
        STRUCTURAL,
        reading('mm'),
      ],
      [
        'Penetrations and cast-in items fixed',
        'Sleeved, capped and in position',
        STRUCTURAL,
      ],
    ],
    heldBy(BUILDER, ENGINEER),
  ),
  pour(TRUCKS),
  stage('Finish and curing', [
    ['Surface finish and falls', 'As drawn for each area', ARCHITECTURAL],
    [
      'Curing started',
      'By the specified method, for the specified time',
      SPECIFICATION,
    ],
    ['Joints cut or formed', 'Position, depth and timing as drawn', STRUCTURAL],
    [
      'Edges checked after stripping',
      'No honeycombing or exposed steel',
      SPECIFICATION,
      PHOTO,
    ],
    [
      'Strength of the test samples',
      'No less than specified, on the laboratory’s report',
      SPECIFICATION,
      { ...reading('MPa'), laterDays: 28 },
    ],
  ]),
];
