import { foldMainPanel } from './deckFolding';
import type { Coordinates } from './surface';
import { createRoundedBox, createSheet, createTube, type Trim, type TubeNode } from './trim';
import { createWindowFrames, createWindowScrews, PILLARS } from './windows';
import { getPolarPoint } from '../../domain/geometry/polar';
import { createSeries } from '../../domain/geometry/series';

export const FLOOR_Y = -1150;
const REAR_Z = 1150;

// Each line has a point at every pillar, and a last one on the rear wall.
const SILL: Coordinates[] = [...PILLARS.map(({ sill }) => sill), [-1230, -240, REAR_Z]];
const HEADER: Coordinates[] = [...PILLARS.map(({ header }) => header), [-990, 215, REAR_Z]];
const WAIST: Coordinates[] = [
  [0, -660, -1250],
  [-1020, -660, -780],
  [-1200, -660, 110],
  [-1270, -660, 660],
  [-1300, -660, REAR_Z],
];
const COVE: Coordinates[] = [
  [0, 240, -520],
  [-600, 290, -370],
  [-680, 390, 170],
  [-720, 420, 560],
  [-740, 430, REAR_Z],
];
const CEILING: Coordinates[] = [
  [0, 240, -490],
  [-330, 250, -470],
  [-330, 460, 170],
  [-330, 510, 560],
  [-330, 530, REAR_Z],
];
const SPINE = CEILING.map(([, y, z]): Coordinates => [0, y, z]);
const SKIRTING = WAIST.map(([x, , z]): Coordinates => [x, FLOOR_Y, z]);
const FLOOR_CENTER = SKIRTING.map(([, y, z]): Coordinates => [0, y, z]);

/** Beside the main panel, in deck coordinates. */
const AIR_OUTLET_CENTER = { x: -830, y: 225 };
/** From the rim to the nozzle, as [radius, height]. */
const AIR_OUTLET_BANDS: { color: Trim['color']; profile: [number, number][] }[] = [
  {
    color: 'frame',
    profile: [
      [42, 0],
      [38, 7],
      [33, 4],
    ],
  },
  {
    color: 'padding',
    profile: [
      [34, 2],
      [26, 16],
      [14, 22],
      [12, 6],
      [0, 6],
    ],
  },
];

function createLining(): Trim[] {
  return [
    createSheet('carpet', FLOOR_CENTER, SKIRTING),
    createSheet('structure', SKIRTING, WAIST),
    createSheet('frame', WAIST, SILL),
    createSheet('lining', SILL.slice(-2), HEADER.slice(-2)),
    createSheet('lining', HEADER, COVE, CEILING, SPINE),
  ];
}

/** The trim that covers the joints between the window frames. */
function createMouldings(): Trim[] {
  return [
    ...PILLARS.map(({ sill, header }, index) => {
      const radius = index === 0 ? 15 : 26;
      return createTube(index === 0 ? 'padding' : 'frame', [...sill, radius * 1.2], [...header, radius]);
    }),
    createTube('frame', ...HEADER.map(([x, y, z]): TubeNode => [x, y, z, 16])),
    createTube('structure', ...SILL.slice(1).map(([x, y, z]): TubeNode => [x, y - 14, z, 26])),
  ];
}

function createRearWall(): Trim[] {
  return [
    createSheet(
      'lining',
      [
        [0, FLOOR_Y, REAR_Z],
        [-1320, FLOOR_Y, REAR_Z],
      ],
      [
        [0, 550, REAR_Z],
        [-1320, 550, REAR_Z],
      ],
    ),
    // Half of the door, and a circuit breaker cabinet.
    createSheet(
      'frame',
      [
        [0, FLOOR_Y, REAR_Z - 10],
        [-300, FLOOR_Y, REAR_Z - 10],
      ],
      [
        [0, 480, REAR_Z - 10],
        [-300, 480, REAR_Z - 10],
      ],
    ),
    createRoundedBox('structure', [-720, -420, REAR_Z - 60], [640, 1400, 160], 20),
  ];
}

function createAirOutlet(): Trim[] {
  return AIR_OUTLET_BANDS.map(({ color, profile }) => ({
    color,
    isClosed: true,
    rows: profile.map(([radius, height]) =>
      createSeries(18, 360, 20).map((angleDeg) =>
        foldMainPanel(getPolarPoint(AIR_OUTLET_CENTER, radius, angleDeg), height),
      ),
    ),
  }));
}

/** The left half of the small parts, which reduced quality leaves out. */
export function createFittings(): Trim[] {
  return [
    ...createWindowScrews(),
    ...createAirOutlet(),
    // The sliding window's operating handle.
    createRoundedBox('frame', [-1012, -343, -190], [46, 44, 110], 10),
    createTube(
      'black',
      [-1000, -325, -190, 11],
      [-975, -285, -200, 12],
      [-950, -275, -290, 14],
      [-945, -275, -320, 13],
    ),
    createTube('red', [-944, -275, -324, 8], [-943, -275, -332, 8]),
    // The grab handle above it.
    createTube('black', [-790, 262, -220, 9], [-765, 222, -195, 10], [-800, 222, -20, 10], [-830, 266, 5, 9]),
    // The stowed sun visor.
    createRoundedBox('structure', [-520, 246, -300], [270, 12, 130], 6, -16),
    // The standby compass housing, and the eye position indicator under it.
    createRoundedBox('padding', [0, 168, -560], [76, 70, 84], 12),
    createTube('white', [-15, 93, -630, 5], [-15, 98, -630, 5]),
    createTube('red', [0, 93, -616, 5], [0, 98, -616, 5]),
    createRoundedBox('black', [0, 86, -636], [46, 8, 56], 4),
  ];
}

/** The left half of the fuselage's interior. */
export function createShell(): Trim[] {
  return [...createLining(), ...createWindowFrames(), ...createMouldings(), ...createRearWall()];
}
