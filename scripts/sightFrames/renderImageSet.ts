// Runs in the GL host. Renders the image set that has the size of the drawing buffer.
import { IMAGE_SETS } from './imageSets';
import type { SceneContext } from '../../src/scene/sceneRenderer';
import { buildWholeScene } from '../gl-host/buildWholeScene';

// The globals of main.cpp.
declare const gl: SceneContext;
declare const outputPath: string;
declare function savePng(path: string): void;

const imageSet = IMAGE_SETS.find(({ bufferSize }) => bufferSize.width === gl.drawingBufferWidth);
if (!imageSet) throw new Error(`No image set for drawingBufferWidth ${gl.drawingBufferWidth}`);

const scene = buildWholeScene(gl, imageSet.conditions);
for (const { name, frame } of imageSet.shots) {
  scene.render(frame);
  savePng(`${outputPath}/${name}.png`);
}
scene.dispose();
