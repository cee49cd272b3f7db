import { BufferAttribute, type BufferGeometry } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

/** Gives every vertex the same `values`, such as a colour, so that merged shapes can share a material. */
export function fillAttribute(geometry: BufferGeometry, name: string, values: number[]): BufferGeometry {
  const array = new Float32Array(geometry.getAttribute('position').count * values.length);
  for (let offset = 0; offset < array.length; offset += values.length) array.set(values, offset);
  return geometry.setAttribute(name, new BufferAttribute(array, values.length));
}

/** All of `geometries` must have the same attributes, and be all indexed or all non-indexed. */
export function mergeGeometry(geometries: BufferGeometry[]): BufferGeometry {
  const merged: BufferGeometry | null = mergeGeometries(geometries);
  if (!merged) throw new Error(`The ${geometries.length} geometries differ in their attributes or index`);
  return merged;
}
