import {
  ARCHITECTURAL,
  BUILDER,
  CLIENT,
  heldBy,
  MAKER,
  PHOTO,
  reading,
  SPECIFICATION,
  stage,
  witnessedBy,
} from './outline';

export const waterproofing = () => [
  stage('Substrate', [
    [
      'Sheeting suits a wet area and is fixed',
      'The specified product, with joints supported',
      SPECIFICATION,
    ],
    [
      'Surfaces clean, sound and smooth',
      'No dust, voids or sharp edges',
      MAKER,
      PHOTO,
    ],
    [
      'Moisture in the substrate',
      'No more than the membrane allows',
      MAKER,
      reading('%'),
    ],
    ['Falls run to the waste', 'As drawn, with no low spots', ARCHITECTURAL],
    ['Drainage flanges fixed', 'Recessed flush and secure', ARCHITECTURAL],
  ]),
  stage('Detailing', [
    ['Primer applied', 'Suits the substrate and the membrane', MAKER],
    [
      'Bond breakers at every junction',
      'Continuous, and of the type that the membrane needs',
      MAKER,
      PHOTO,
    ],
    [
      'Water stops at doors and showers',
      'Position and height as detailed',
      ARCHITECTURAL,
      PHOTO,
    ],
    ['Penetrations sealed', 'Every tap, pipe and fixing', MAKER],
  ]),
  stage(
    'Membrane',
    [
      [
        'Product and batch recorded',
        'The specified product, within its use-by date',
        SPECIFICATION,
        PHOTO,
      ],
      [
        'Extent on floors and walls',
        'As drawn, and turned down into the waste',
        ARCHITECTURAL,
        PHOTO,
      ],
      [
        'Dry film thickness',
        'No less than the manufacturer requires',
        MAKER,
        reading('mm'),
      ],
      ['Cured and unbroken', 'No pinholes, blisters or damage', MAKER],
    ],
    witnessedBy(BUILDER),
  ),
  stage(
    'Before tiling',
    [
      [
        'Flood test, where specified',
        'No loss of water over the specified time',
        SPECIFICATION,
      ],
      ['Membrane protected', 'No traffic or stored materials on it', MAKER],
      [
        'Installer’s certificate received',
        'Names this room and the product',
        SPECIFICATION,
      ],
    ],
    heldBy(BUILDER),
  ),
];

export const handover = () => [
  stage('Outside', [
    [
      'Cladding, render and paint',
      'Complete, clean and undamaged',
      SPECIFICATION,
    ],
    [
      'Ground and paving fall away from the building',
      'As drawn, with weepholes and vents clear',
      ARCHITECTURAL,
      PHOTO,
    ],
    ['Gutters and drains', 'Connected and clear', 'Hydraulic drawings'],
    ['Site cleared', 'No waste or temporary works', '', PHOTO],
  ]),
  stage('Inside', [
    [
      'Walls, ceilings and floors',
      'Finishes as scheduled, with no visible damage',
      'Finishes schedule',
    ],
    ['Doors and windows', 'Open, latch and lock; keys labelled', ARCHITECTURAL],
    ['Joinery and benchtops', 'Aligned, sealed and undamaged', ARCHITECTURAL],
    [
      'Stairs, handrails and balustrades',
      'Secure, and as drawn',
      ARCHITECTURAL,
    ],
    [
      'Tiling and sealant in wet areas',
      'Complete, and water runs to the waste',
      SPECIFICATION,
    ],
  ]),
  stage('Services', [
    [
      'Taps, toilets and wastes',
      'Run and drain with no leaks',
      'Hydraulic drawings',
    ],
    [
      'Hot water at the bathroom outlets',
      'No hotter than specified',
      SPECIFICATION,
      reading('°C'),
    ],
    [
      'Lights, power and smoke alarms',
      'Each one tested',
      'Electrical drawings',
    ],
    ['Appliances, heating and exhaust fans', 'Commissioned and working', MAKER],
  ]),
  stage(
    'Documents and walk-through',
    [
      [
        'Approval to occupy received',
        'Covers all of the work',
        'Building approval',
      ],
      [
        'Certificates, warranties and manuals gathered',
        'One for each trade and appliance',
        'Contract',
      ],
      [
        'Defects closed or listed',
        'Each open one has an agreed date',
        'Contract',
      ],
      ['Meters read', 'Readings legible in the photos', '', PHOTO],
    ],
    { ...witnessedBy(CLIENT), countersigners: [CLIENT] },
  ),
];
