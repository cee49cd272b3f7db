/** A filled path in a scene of 360 by 240 units. Backgrounds extend past it, to fill a frame of any shape. */
export interface Layer {
  path: string;
  fill: string;
}

export const GROUND_Y = 190;
const HORIZON_Y = 168;

function drawRect(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** `x` and `y` are the middle of its flat base. */
export function drawCloud(x: number, y: number, size: number, fill: string): Layer {
  const path =
    drawCircle(x - 2 * size, y - size, size) +
    drawCircle(x - 0.5 * size, y - 1.7 * size, 1.7 * size) +
    drawCircle(x + 1.8 * size, y - 1.2 * size, 1.2 * size) +
    drawRect(x - 2 * size, y - size, 3.8 * size, size);
  return { path, fill };
}

export function drawCloudDeck(y: number, fill: string): Layer {
  const puffs = repeatShape(30, (index) => drawCircle(index * 38 - 370 + y / 4, y + ((index * 7) % 11), 28));
  return { path: puffs + drawRect(-400, y, 1160, 400), fill };
}

export function drawSun(x: number, y: number, fill: string): Layer {
  return { path: drawCircle(x, y, 16), fill };
}

export function drawLand(hillFill: string, groundFill: string): Layer[] {
  return [
    { path: `M-400 ${HORIZON_Y}${'q50-34 110-12t90-6t90 18'.repeat(4)}z`, fill: hillFill },
    { path: drawRect(-400, HORIZON_Y, 1160, 400), fill: groundFill },
  ];
}

export function drawTerminal(wallFill: string, glassFill: string): Layer[] {
  return [
    { path: drawRect(292, 112, 468, 72) + drawRect(284, 106, 476, 7), fill: wallFill },
    { path: repeatShape(24, (index) => drawRect(300 + index * 19, 122, 16, 34)), fill: glassFill },
  ];
}

export const BOARDING_BRIDGE: Layer[] = [
  { path: drawRect(266, 162, 4, 22) + drawRect(260, 182, 16, 4), fill: '#1D2939' },
  { path: 'M208 152L294 146V163L208 169z', fill: '#8496AD' },
  { path: `${drawRect(204, 150, 14, 20)}M224 155L288 150.5v4L224 159z`, fill: '#33445C' },
];

export const BAGGAGE_CARTS: Layer[] = [
  { path: repeatShape(3, (index) => drawRect(62 + index * 27, 200, 22, 11)), fill: '#4CC9F5' },
  { path: `${drawRect(60, 211, 84, 2)}M143 213v-14h9l3 7h7v7z`, fill: '#FFB340' },
  { path: repeatShape(8, (index) => drawCircle(66 + index * 13.2, 215, 2.5)), fill: '#0B1119' },
];

export const CONTROL_TOWER: Layer[] = [
  { path: `M302 ${HORIZON_Y}l3-76h10l3 76zM292 70h36l-2 4h-32zM309 58h2v12h-2z`, fill: '#E7EDF5' },
  { path: 'M293 74h34l-5 18h-24z', fill: '#26466B' },
];

export const TAXIWAY: Layer[] = [
  { path: drawRect(-400, 178, 1160, 30), fill: '#46536A' },
  { path: drawRect(-400, 191, 1160, 2), fill: '#FACC15' },
];

export function drawRunway(startX: number): Layer[] {
  return [
    { path: drawRect(startX, 182, 1160, 26), fill: '#39455A' },
    { path: repeatShape(24, (index) => drawRect(startX + 30 + index * 48, 194, 26, 2)), fill: '#F7FAFD' },
    { path: repeatShape(4, (index) => drawRect(startX + 3, 185 + index * 6, 18, 2.5)), fill: '#F7FAFD' },
  ];
}

export const APPROACH_LIGHTS: Layer = {
  path: repeatShape(12, (index) => drawCircle(228 - index * 20, 195, 2)),
  fill: '#FFF3C4',
};

export const STARS: Layer = {
  path: repeatShape(40, (index) =>
    drawCircle(((index * 97) % 600) - 120, ((index * index * 31) % 190) - 70, 0.9),
  ),
  fill: '#DCE7F7',
};

export const LIGHTNING: Layer = { path: 'M298 162l-12 26h9l-6 24l20-32h-10l8-18z', fill: '#FACC15' };
