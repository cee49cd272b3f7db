import { SHOT_SIZE } from './shots';
import type { SceneContext } from '../../src/scene/sceneRenderer';

interface Shader {
  source: string;
}

interface Program {
  shaders: Shader[];
  uniforms: WebGLActiveInfo[];
  attributes: WebGLActiveInfo[];
}

/** The GL enums of the GLSL types, which select three's uniform setters. */
const TYPE_CODES: Record<string, number> = {
  float: 0x1406,
  int: 0x1404,
  bool: 0x8b56,
  vec2: 0x8b50,
  vec3: 0x8b51,
  vec4: 0x8b52,
  mat2: 0x8b5a,
  mat3: 0x8b5b,
  mat4: 0x8b5c,
  sampler2D: 0x8b5e,
};
const CONSTANTS = {
  ACTIVE_UNIFORMS: 0x8b86,
  ACTIVE_ATTRIBUTES: 0x8b89,
  VERSION: 0x1f02,
  SCISSOR_BOX: 0x0c10,
  VIEWPORT: 0x0ba2,
  FLOAT_MAT4: TYPE_CODES.mat4,
};
const PARAMETERS = {
  [CONSTANTS.VERSION]: 'WebGL 2.0',
  [CONSTANTS.SCISSOR_BOX]: [0, 0, 1, 1],
  [CONSTANTS.VIEWPORT]: [0, 0, 1, 1],
};
const DEFAULT_LIMIT = 4096;

/** A variable counts as active if its name occurs again after its declaration. */
function findActiveVariables(shaders: Shader[], qualifier: 'uniform' | 'attribute'): WebGLActiveInfo[] {
  const declarationPattern = new RegExp(`\\b${qualifier} (\\w+) (\\w+)(?:\\[(\\d+)\\])?;`, 'g');
  const variables = new Map<string, WebGLActiveInfo>();
  for (const { source } of shaders) {
    for (const [, typeName = '', name = '', size] of source.matchAll(declarationPattern)) {
      const type = TYPE_CODES[typeName];
      if (!type || source.indexOf(name) === source.lastIndexOf(name)) continue;
      variables.set(name, { name: size ? `${name}[0]` : name, type, size: Number(size ?? 1) });
    }
  }
  return [...variables.values()];
}

/** Answers for the members that the context does not define, and stores each on it for later reads. */
function createFallback(): object {
  let nextConstant = 0x10000;
  return new Proxy(
    {},
    {
      get: (_target, name: string, context: object) => {
        const createObject = (): object => ({});
        const doNothing = (): void => undefined;
        const method = name.startsWith('create') ? createObject : doNothing;
        const value = /^[A-Z]/.test(name) ? nextConstant++ : method;
        Object.defineProperty(context, name, { value, writable: true });
        return value;
      },
    },
  );
}

/** A context that draws nothing. It reports each program's variables, so three does its usual work. */
export function createNoopContext(): SceneContext {
  const members = {
    ...CONSTANTS,
    drawingBufferWidth: SHOT_SIZE.width,
    drawingBufferHeight: SHOT_SIZE.height,
    getContextAttributes: () => ({}),
    getExtension: (name: string) => (name === 'EXT_color_buffer_float' ? {} : null),
    getParameter: (name: number) => PARAMETERS[name] ?? DEFAULT_LIMIT,
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    createProgram: (): Program => ({ shaders: [], uniforms: [], attributes: [] }),
    shaderSource: (shader: Shader, source: string) => Object.assign(shader, { source }),
    attachShader: (program: Program, shader: Shader) => program.shaders.push(shader),
    linkProgram: (program: Program) => {
      program.uniforms = findActiveVariables(program.shaders, 'uniform');
      program.attributes = findActiveVariables(program.shaders, 'attribute');
    },
    getProgramParameter: ({ uniforms, attributes }: Program, name: number) => {
      if (name === CONSTANTS.ACTIVE_UNIFORMS) return uniforms.length;
      return name === CONSTANTS.ACTIVE_ATTRIBUTES ? attributes.length : true;
    },
    getActiveUniform: (program: Program, index: number) => program.uniforms[index],
    getActiveAttrib: (program: Program, index: number) => program.attributes[index],
    getAttribLocation: (program: Program, name: string) =>
      program.attributes.findIndex((attribute) => attribute.name === name),
  };
  return Object.setPrototypeOf(members, createFallback());
}
