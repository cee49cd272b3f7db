import { createNoopContext } from '../../scripts/gl-host/noopContext';
import { createConditions, createFrame, finishBuild } from '../../scripts/gl-host/sceneFixtures';
import { readTextureSources } from '../../scripts/gl-host/textureSources';
import { trackGlObjects } from '../../scripts/gl-host/trackGlObjects';
import { buildScene } from '../../src/scene/buildScene';
import type { SceneOptions } from '../../src/scene/sceneRenderer';

function createOptions(): SceneOptions {
  return {
    gl: createNoopContext(),
    conditions: createConditions('day', 'clear'),
    quality: 'reduced',
    textures: readTextureSources(),
  };
}

describe('buildScene', () => {
  it('ends with a progress of 1', () => {
    expect([...buildScene(createOptions())].at(-1)).toBe(1);
  });

  it('throws for a texture without a localUri', () => {
    const options = createOptions();
    options.textures.livery.localUri = '';

    expect(() => finishBuild(buildScene(options))).toThrow('Texture "livery"');
  });

  it('deletes every GL object when the build is cancelled', () => {
    const options = createOptions();
    const listLiveObjects = trackGlObjects(options.gl);
    const build = buildScene(options);
    build.next();
    build.next();

    build.return(undefined);

    expect(listLiveObjects()).toEqual([]);
  });

  it('compiles no shader after the build', () => {
    const options = createOptions();
    const scene = finishBuild(buildScene(options));
    options.gl.compileShader = jest.fn();

    scene.render(createFrame('stand-4'));
    scene.render(createFrame('stand-4', { mode: 'external' }));

    expect(options.gl.compileShader).not.toHaveBeenCalled();
  });

  it('flushes once and then ends the frame', () => {
    const options = createOptions();
    const scene = finishBuild(buildScene(options));
    const calls: string[] = [];
    options.gl.flushEXP = () => calls.push('flushEXP');
    options.gl.endFrameEXP = () => calls.push('endFrameEXP');

    scene.render(createFrame('threshold-09'));

    expect(calls).toEqual(['flushEXP', 'endFrameEXP']);
  });

  it('finds a deck point on the main panel', () => {
    const scene = finishBuild(buildScene(createOptions()));
    scene.render(createFrame('threshold-09'));

    expect(scene.findDeckPoint({ x: 0.5, y: 0.85 })).toBeDefined();
  });

  it('finds no deck point in the external view', () => {
    const scene = finishBuild(buildScene(createOptions()));
    scene.render(createFrame('threshold-09'));
    scene.render(createFrame('threshold-09', { mode: 'external' }));

    expect(scene.findDeckPoint({ x: 0.5, y: 0.85 })).toBeUndefined();
  });
});
