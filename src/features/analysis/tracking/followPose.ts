import {estimatePose} from '../inference/estimatePose';
import type {PoseEstimate} from '../inference/estimatePose';
import type {ImageModel} from '../inference/imageModels';
import {measureShoulderYawDegrees} from '../pose';
import type {Picture} from '../sampling/picture';
import type {Region} from '../sampling/region';
import {isContinuousStep} from '../scanning/bodyRegions';

/** The pose model takes some players who look up for seen from behind, which exchanges their arms. */
const MAX_FRONT_YAW_DEGREES = 135;
const RETRY_SIDE_FACTOR = 1.25;

function isFrontView(estimate: PoseEstimate | null): boolean {
  return (
    estimate !== null &&
    Math.abs(measureShoulderYawDegrees(estimate.pose)) <= MAX_FRONT_YAW_DEGREES
  );
}

/** Returns the pose of the player expected in `region`, with one retry on a wider crop; null when lost. */
export async function followPose(
  runPoseModel: ImageModel,
  picture: Picture,
  region: Region,
): Promise<PoseEstimate | null> {
  async function estimateInCrop(side: number): Promise<PoseEstimate | null> {
    const estimate = await estimatePose(runPoseModel, picture, {
      ...region,
      side,
    });
    return estimate && isContinuousStep(region, estimate.region)
      ? estimate
      : null;
  }

  const firstEstimate = await estimateInCrop(region.side);
  if (isFrontView(firstEstimate)) {
    return firstEstimate;
  }
  const secondEstimate = await estimateInCrop(RETRY_SIDE_FACTOR * region.side);
  return isFrontView(secondEstimate) ? secondEstimate : firstEstimate;
}
