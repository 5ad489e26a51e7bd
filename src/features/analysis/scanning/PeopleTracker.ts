import {estimatePose} from '../inference/estimatePose';
import type {PoseEstimate} from '../inference/estimatePose';
import type {ImageModels} from '../inference/imageModels';
import type {Picture} from '../sampling/picture';
import {isContinuousStep, isSameBody} from './bodyRegions';
import {createTileLevels, findPeople} from './findPeople';

/** One person's poses over the scan, in time order; never empty. */
export type PersonTrack = PoseEstimate[];

/** Each tracked person costs one inference per scanned frame. */
const MAX_TRACK_COUNT = 3;
/** Someone this much smaller than the nearest person is in the background. */
const MIN_RELATIVE_SIZE = 0.6;
/** Finds a player who walks in while a bystander is being tracked. */
const SEARCH_INTERVAL_MS = 2500;

function getLastEstimate(track: PersonTrack): PoseEstimate {
  return track[track.length - 1];
}

/** Follows everyone who may be the player through the scanned frames. */
export class PeopleTracker {
  readonly tracks: PersonTrack[] = [];
  private visibleTracks: PersonTrack[] = [];
  private nextSearchMs = 0;

  constructor(private readonly models: ImageModels) {}

  /** Returns the people in `picture`. */
  async addPicture(picture: Picture): Promise<PoseEstimate[]> {
    const previousTracks = this.visibleTracks;
    this.visibleTracks = [];
    for (const track of previousTracks) {
      await this.followTrack(track, picture);
    }
    const isAnyoneMissing =
      this.visibleTracks.length < Math.max(1, previousTracks.length);
    if (isAnyoneMissing || picture.frame.timeMs >= this.nextSearchMs) {
      await this.searchPicture(picture);
    }
    return this.getVisiblePeople();
  }

  private getVisiblePeople(): PoseEstimate[] {
    return this.visibleTracks.map(getLastEstimate);
  }

  private async followTrack(
    track: PersonTrack,
    picture: Picture,
  ): Promise<void> {
    const {region} = getLastEstimate(track);
    const person = await estimatePose(this.models.poseLite, picture, region);
    if (
      person &&
      isContinuousStep(region, person.region) &&
      !this.getVisiblePeople().some(other =>
        isSameBody(other.region, person.region),
      )
    ) {
      track.push(person);
      this.visibleTracks.push(track);
    }
  }

  private async searchPicture(picture: Picture): Promise<void> {
    this.nextSearchMs = picture.frame.timeMs + SEARCH_INTERVAL_MS;
    const knownRegions = this.getVisiblePeople().map(({region}) => region);
    for (const tiles of createTileLevels(picture)) {
      const people = await findPeople(
        this.models,
        picture,
        tiles,
        knownRegions,
      );
      people.sort((first, second) => second.region.side - first.region.side);
      people.forEach(person => this.addPerson(person));
      if (this.visibleTracks.length > 0) {
        return;
      }
    }
  }

  private addPerson(person: PoseEstimate): void {
    const isInBackground = this.getVisiblePeople().some(
      ({region}) => person.region.side < MIN_RELATIVE_SIZE * region.side,
    );
    if (isInBackground || this.visibleTracks.length >= MAX_TRACK_COUNT) {
      return;
    }
    const track = this.findLostTrack(person) ?? [];
    if (track.length === 0) {
      this.tracks.push(track);
    }
    track.push(person);
    this.visibleTracks.push(track);
  }

  private findLostTrack(person: PoseEstimate): PersonTrack | undefined {
    return this.tracks.find(
      track =>
        !this.visibleTracks.includes(track) &&
        isContinuousStep(getLastEstimate(track).region, person.region),
    );
  }
}
