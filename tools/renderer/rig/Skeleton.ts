import {Matrix4, Object3D, Quaternion, Vector3} from 'three';
import type {RestBone} from '../body/types';

/** The suffix of MakeHuman's bone names. */
export type Side = 'R' | 'L';

export const SIDES: Side[] = ['R', 'L'];
export const RIGHTWARD_SIGN: Record<Side, number> = {R: 1, L: -1};

/** Named bones. Each has the identity rotation in the rest pose. */
export class Skeleton {
  private readonly bones: Record<string, Object3D> = {};
  private readonly restPositions: Record<string, Vector3> = {};

  constructor(private readonly restBones: RestBone[]) {
    for (const {name, parentName, position} of restBones) {
      const bone = new Object3D();
      bone.position.fromArray(position);
      this.bones[name] = bone;
      this.restPositions[name] = bone.position.clone();
      if (parentName) {
        bone.position.sub(this.restPositions[parentName]);
        this.bones[parentName].add(bone);
      }
    }
  }

  getBone(name: string): Object3D {
    return this.bones[name];
  }

  getRestPosition(name: string): Vector3 {
    return this.restPositions[name].clone();
  }

  getRestOffset(startName: string, endName: string): Vector3 {
    return this.getRestPosition(endName).sub(this.restPositions[startName]);
  }

  getPosition(name: string): Vector3 {
    return this.bones[name].getWorldPosition(new Vector3());
  }

  getRotation(name: string): Quaternion {
    return accumulateRotation(this.bones[name]);
  }

  /** Sets the world rotation. Set parents before their children. */
  setRotation(name: string, rotation: Quaternion): void {
    const bone = this.bones[name];
    bone.quaternion.copy(
      accumulateRotation(bone.parent).invert().multiply(rotation),
    );
  }

  /** Spreads the rotation from `start` to `end` evenly over a chain of bones. */
  bendChain(names: string[], start: Quaternion, end: Quaternion): void {
    names.forEach((name, index) => {
      this.setRotation(
        name,
        start.clone().slerp(end, (index + 1) / names.length),
      );
    });
  }

  /** Returns column-major rest-to-posed matrices, 16 values a skin index. */
  computeSkinMatrices(): Float32Array {
    const lastSkinIndex = Math.max(
      ...this.restBones.map(bone => bone.skinIndex),
    );
    const matrices = new Float32Array((lastSkinIndex + 1) * 16);
    const matrix = new Matrix4();
    this.bones.root.updateMatrixWorld(true);
    for (const {name, skinIndex} of this.restBones) {
      matrix
        .makeTranslation(this.getRestPosition(name).negate())
        .premultiply(this.bones[name].matrixWorld)
        .toArray(matrices, skinIndex * 16);
    }
    return matrices;
  }
}

function accumulateRotation(bone: Object3D | null): Quaternion {
  return bone
    ? accumulateRotation(bone.parent).multiply(bone.quaternion).normalize()
    : new Quaternion();
}
