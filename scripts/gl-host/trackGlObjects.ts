import type { SceneContext } from '../../src/scene/sceneRenderer';

const OBJECT_KINDS = ['Buffer', 'Framebuffer', 'Program', 'Renderbuffer', 'Shader', 'Texture', 'VertexArray'];

type GlFunction = (...args: unknown[]) => unknown;

/** Wraps the create and delete functions of `gl`. Returns a function that lists the kind of each live object. */
export function trackGlObjects(gl: SceneContext): () => string[] {
  const kindsByObject = new Map<unknown, string>();
  for (const kind of OBJECT_KINDS) {
    const createObject: GlFunction = Reflect.get(gl, `create${kind}`);
    const deleteObject: GlFunction = Reflect.get(gl, `delete${kind}`);
    Object.assign(gl, {
      [`create${kind}`]: (...args: unknown[]) => {
        const object = createObject.apply(gl, args);
        kindsByObject.set(object, kind);
        return object;
      },
      [`delete${kind}`]: (object: unknown) => {
        kindsByObject.delete(object);
        deleteObject.call(gl, object);
      },
    });
  }
  return () => [...kindsByObject.values()];
}
