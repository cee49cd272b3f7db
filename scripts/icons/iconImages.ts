import { drawLogo, LOGO_RADIUS, type LogoColors } from './logo';

export const IMAGE_SIZE_PX = 1024;
const HALF_SIZE_PX = IMAGE_SIZE_PX / 2;

// An adaptive icon is 108 dp wide, and every launcher mask contains its central circle of 66 dp.
const ADAPTIVE_ICON_SCALE = (HALF_SIZE_PX * (66 / 108)) / LOGO_RADIUS;

const DARK_THEME_COLORS: LogoColors = {
  aircraft: { fuselage: '#FFFFFF', wing: '#D5E2F1', engine: '#A9BFD9', windshield: '#0B1119' },
  ring: '#4CC9F5',
  badge: '#4ADE80',
};
const LIGHT_THEME_COLORS: LogoColors = {
  aircraft: { fuselage: '#0E1826', wing: '#2B3D57', engine: '#516178', windshield: '#F3F6FA' },
  ring: '#00699E',
  badge: '#0F7537',
};
const MONOCHROME_COLORS: LogoColors = {
  aircraft: { fuselage: 'white', wing: 'white', engine: 'white', windshield: 'white' },
  ring: 'white',
  badge: 'white',
};

const BACKGROUND = `<linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#16436B"/><stop offset="1" stop-color="#0B1119"/>
  </linearGradient>
  <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#background)"/>`;

function drawAdaptiveLayer(colors: LogoColors): string {
  return `<g transform="scale(${ADAPTIVE_ICON_SCALE})">${drawLogo(colors)}</g>`;
}

function createSvg(content: string): string {
  const viewBox = `${-HALF_SIZE_PX} ${-HALF_SIZE_PX} ${IMAGE_SIZE_PX} ${IMAGE_SIZE_PX}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

export interface IconImage {
  fileName: string;
  svg: string;
  hasAlpha: boolean;
}

export const ICON_IMAGES: IconImage[] = [
  { fileName: 'icon.png', svg: createSvg(BACKGROUND + drawLogo(DARK_THEME_COLORS)), hasAlpha: false },
  { fileName: 'adaptive-background.png', svg: createSvg(BACKGROUND), hasAlpha: false },
  {
    fileName: 'adaptive-foreground.png',
    svg: createSvg(drawAdaptiveLayer(DARK_THEME_COLORS)),
    hasAlpha: true,
  },
  {
    fileName: 'adaptive-monochrome.png',
    svg: createSvg(drawAdaptiveLayer(MONOCHROME_COLORS)),
    hasAlpha: true,
  },
  { fileName: 'splash-dark.png', svg: createSvg(drawLogo(DARK_THEME_COLORS)), hasAlpha: true },
  { fileName: 'splash-light.png', svg: createSvg(drawLogo(LIGHT_THEME_COLORS)), hasAlpha: true },
];
