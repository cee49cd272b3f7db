import {
  DataTexture,
  DataUtils,
  HalfFloatType,
  LinearFilter,
  Mesh,
  PlaneGeometry,
  RGBAFormat,
  type Texture,
} from 'three';

import type { ClearSky } from './clearSky';
import { SKY_MAP_GLSL } from './skyMapGlsl';
import { NOISE_GLSL } from './skyNoise';
import { WEATHER_SETTINGS } from './skySettings';
import { createSceneMaterial } from '../core/createSceneMaterial';
import type { PartContext } from '../core/scenePart';

const TABLE_SIZE = 20;
const CIRRUS_HEIGHT_KM = 4;

/** Columns are the azimuth from the sun and rows the height, both by their square root. */
function createRadianceTable(sky: ClearSky): DataTexture {
  const values = new Uint16Array(TABLE_SIZE ** 2 * 4);
  for (let index = 0; index < TABLE_SIZE ** 2; index++) {
    const u = (index % TABLE_SIZE) / (TABLE_SIZE - 1);
    const v = Math.floor(index / TABLE_SIZE) / (TABLE_SIZE - 1);
    const radiance = sky.getRadiance(Math.PI * u * u, v * v);
    values.set(radiance.toArray().map(DataUtils.toHalfFloat), index * 4);
  }
  const texture = new DataTexture(values, TABLE_SIZE, TABLE_SIZE, RGBAFormat, HalfFloatType);
  texture.minFilter = texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}

const VERTEX_SHADER = /* glsl */ `
varying vec2 vMapPoint;

void main() {
  vMapPoint = position.xy;
  gl_Position = vec4(position.xy, 0.0, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
${SKY_MAP_GLSL}
${NOISE_GLSL}
uniform sampler2D uRadianceTable;
uniform vec3 uCirrusSunlight;
uniform bool uIsOvercast;
varying vec2 vMapPoint;

// Where direction meets a layer that curves with the earth, in units of the layer's height.
vec2 getLayerPoint(vec3 direction) {
  return direction.xz / (direction.y + 0.07);
}

// Alpha is how much of the sun, the moon and the stars shows.
vec4 getOpenSky(vec3 direction) {
  float azimuthCosine = dot(normalize(direction.xz + 1e-6), normalize(uSunDirection.xz));
  vec2 tablePoint = sqrt(vec2(acos(clamp(azimuthCosine, -1.0, 1.0)) / 3.14159, direction.y));
  vec3 color = textureLod(uRadianceTable, (tablePoint * ${TABLE_SIZE - 1}.0 + 0.5) / ${TABLE_SIZE}.0, 0.0).rgb;

  vec2 point = getLayerPoint(direction) * mat2(0.8, 0.6, -0.6, 0.8);
  float patches = getNoise(vec3(point * 0.45, 7.0));
  float streaks = getFractalNoise(vec3(point * vec2(0.7, 2.2) + patches * 2.0, 3.5));
  float cirrus = 0.42 * smoothstep(0.45, 0.85, streaks) * smoothstep(0.3, 0.8, patches);
  color = mix(color, uCirrusSunlight * 0.6 + color * 0.7, cirrus);
  return vec4(color, 1.0 - cirrus);
}

vec4 getOvercastSky(vec3 direction) {
  vec2 point = getLayerPoint(direction) * 0.9;
  point += 0.6 * getNoise(vec3(point * 1.3, 11.0));
  float thickness = getFractalNoise(vec3(point, 5.5));
  float relief = thickness - getFractalNoise(vec3(point * 0.96, 5.5));
  float contrast = smoothstep(0.0, 0.12, direction.y);
  float brightness = mix(1.35, 0.42, smoothstep(0.25, 0.72, thickness)) - relief * 0.9;
  return vec4(getFogColor(direction) * mix(0.85, brightness, contrast) * (0.9 + 0.6 * direction.y), 0.0);
}

void main() {
  vec3 direction = getMapDirection(vMapPoint);
  vec4 sky = uIsOvercast ? getOvercastSky(direction) : getOpenSky(direction);
  float transmittance = getSkyTransmittance(direction);
  vec3 color = mix(getFogColor(direction), sky.rgb, transmittance);
  gl_FragColor = vec4(encodeOutput(color).rgb, sky.a * transmittance);
}
`;

/** Fills the sky map with scattered light and cirrus, or with a closed cloud layer. */
export function createBackdrop({ atmosphere, conditions }: PartContext, sky: ClearSky, noise: Texture): Mesh {
  const material = createSceneMaterial(atmosphere, {
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: {
      uNoise: { value: noise },
      uRadianceTable: { value: createRadianceTable(sky) },
      uCirrusSunlight: { value: sky.getSunlight(CIRRUS_HEIGHT_KM) },
      uIsOvercast: { value: WEATHER_SETTINGS[conditions.weather].isOvercast },
    },
  });
  const mesh = new Mesh(new PlaneGeometry(2, 2), material);
  mesh.frustumCulled = false;
  return mesh;
}
