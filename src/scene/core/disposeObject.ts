import { InstancedMesh, type Material, Mesh, type Object3D, ShaderMaterial, Texture } from 'three';

function disposeMaterial(material: Material): void {
  if (material instanceof ShaderMaterial) {
    for (const { value } of Object.values(material.uniforms)) {
      if (value instanceof Texture) (value.renderTarget ?? value).dispose();
    }
  }
  material.dispose();
}

/** Releases the geometries and materials under `root`, and the textures in their uniforms. */
export function disposeObject(root: Object3D): void {
  root.traverse((object) => {
    if (!(object instanceof Mesh)) return;
    object.geometry.dispose();
    [object.material].flat().forEach(disposeMaterial);
    if (object instanceof InstancedMesh) object.dispose();
  });
}
