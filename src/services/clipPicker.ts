/** A video in a temporary file, which the receiver must move or discard. */
export interface TemporaryClip {
  absolutePath: string;
  sizeBytes: number;
}

export interface ClipPicker {
  /** Opens the photo library. Resolves to null when the player cancels. */
  pickClip(): Promise<TemporaryClip | null>;
}
