import {
  ARCHITECTURAL,
  BUILDER,
  CERTIFIER,
  heldBy,
  MAKER,
  PHOTO,
  reading,
  SPECIFICATION,
  stage,
  STRUCTURAL,
} from './outline';

const TRUSS_PLAN = 'Truss layout';

export const frame = () => [
  stage('Materials and set-out', [
    [
      'Framing is the specified grade and treatment',
      'Stamps or labels match, and nothing is damaged',
      STRUCTURAL,
    ],
    ['Walls set out', 'Room sizes and openings as drawn', ARCHITECTURAL],
    [
      'Damp-proof course and termite barrier in place',
      'Continuous under external walls',
      SPECIFICATION,
      PHOTO,
    ],
  ]),
  stage('Floor and wall frames', [
    [
      'Bearers and joists',
      'Size, spacing, bearing and blocking as drawn',
      STRUCTURAL,
    ],
    ['Bottom plates fixed', 'Fixing type and spacing as drawn', STRUCTURAL],
    [
      'Studs, lintels and point loads',
      'As drawn, with loads carried down to the footings',
      STRUCTURAL,
    ],
    [
      'Most that any wall is out of plumb',
      'Within the specified tolerance',
      SPECIFICATION,
      reading('mm'),
    ],
    [
      'Noggings for fixtures fitted',
      'Behind every rail, cabinet and tap',
      ARCHITECTURAL,
    ],
  ]),
  stage('Bracing and tie-down', [
    ['Wall bracing', 'Type, position and nailing as drawn', STRUCTURAL, PHOTO],
    [
      'Tie-downs continuous from roof to floor',
      'As scheduled, and tightened',
      STRUCTURAL,
      PHOTO,
    ],
    [
      'Trusses placed, braced and connected',
      'As laid out, with no member cut',
      TRUSS_PLAN,
      PHOTO,
    ],
  ]),
  stage(
    'Frame inspection',
    [
      [
        'Holes and notches for services',
        'Within what the engineer allows',
        STRUCTURAL,
      ],
      ['Earlier defects fixed', 'None open on this frame', ''],
      [
        'Frame approved before lining',
        'Written approval received',
        'Building approval',
      ],
    ],
    heldBy(BUILDER, CERTIFIER),
  ),
];

export const roof = () => [
  stage(
    'Before covering',
    [
      ['Roof framing approved', 'Bracing and tie-downs complete', TRUSS_PLAN],
      [
        'Roof pitch',
        'As drawn, and suits the covering',
        ARCHITECTURAL,
        reading('°'),
      ],
      ['Battens', 'Size, spacing and fixings as specified', STRUCTURAL, PHOTO],
      [
        'Sarking or blanket laid',
        'Lapped, untorn, and draining to the gutter',
        MAKER,
        PHOTO,
      ],
    ],
    heldBy(BUILDER),
  ),
  stage('Covering', [
    ['Product and colour', 'As scheduled', SPECIFICATION],
    [
      'Laps and fixings',
      'Suit the site’s wind and corrosion conditions',
      MAKER,
    ],
    ['Ridges, hips and valleys', 'Fixed, lapped and weathertight', MAKER],
    [
      'Flashings and penetrations',
      'As detailed, in compatible materials',
      ARCHITECTURAL,
      PHOTO,
    ],
  ]),
  stage('Drainage and completion', [
    [
      'Gutters fall to their outlets',
      'No ponding under a hose test',
      'Hydraulic drawings',
    ],
    [
      'Overflows and downpipes',
      'As drawn, and connected to stormwater',
      'Hydraulic drawings',
    ],
    ['Roof and gutters cleaned', 'No swarf, offcuts or damage', MAKER, PHOTO],
    [
      'Installer’s certificate and warranty received',
      'Names this address',
      SPECIFICATION,
    ],
  ]),
];
