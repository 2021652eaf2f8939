// Position alone cannot tell who is in a track, so embeddings keep each track id with one person.
import { computeCosineSimilarity, normalizeEmbedding } from '../recognition/embedding';
import { getLastPresenceMs, type Track, type Tracker } from './tracks';

/** Good frames of one person at one camera lie well above this, and different people below. */
const SAME_FACE_SIMILARITY = 0.55;
/** Weight of a new embedding in a template. Small, so that a cross-fade cannot drag it along. */
const TEMPLATE_UPDATE_WEIGHT = 0.1;

export function isSameFace(first: number[] | null, second: number[]): boolean {
  'worklet';
  return first !== null && computeCosineSimilarity(first, second) >= SAME_FACE_SIMILARITY;
}

function updateTemplate(template: number[], embedding: number[]): number[] {
  'worklet';
  return normalizeEmbedding(
    template.map((value, index) => value + TEMPLATE_UPDATE_WEIGHT * (embedding[index] - value)),
  );
}

/** For a person who reappears at another track's position. */
function swapIdentities(tracker: Tracker, track: Track, other: Track): void {
  'worklet';
  const { id, template } = track;
  track.id = other.id;
  track.template = other.template;
  other.id = id;
  other.template = template;
  // The displaced person was last seen in this track, not when the other one was.
  other.lastSeenAtMs = getLastPresenceMs(track);
  other.unconfirmedSinceMs = null;
  if (!template && !other.isVisible) tracker.tracks.splice(tracker.tracks.indexOf(other), 1);
}

/** The previous person keeps their id in a hidden track, in case they are only occluded. */
function splitTrack(tracker: Tracker, track: Track, embedding: number[]): void {
  'worklet';
  tracker.tracks.push({ ...track, isVisible: false, lastSeenAtMs: getLastPresenceMs(track) });
  track.id = ++tracker.lastTrackId;
  track.template = embedding;
}

/**
 * Gives `track` the id of the person in `embedding`. A new person is assumed only after two
 * consecutive embeddings that match each other, so that one bad frame splits nothing.
 */
export function identifyTrack(tracker: Tracker, track: Track, embedding: number[]): void {
  'worklet';
  const { template, mismatchedEmbedding } = track;
  track.identifiedAtMs = track.lastSeenAtMs;
  track.mismatchedEmbedding = null;
  const owner = [track, ...tracker.tracks].find(other => isSameFace(other.template, embedding));
  if (template && owner === track) track.template = updateTemplate(template, embedding);
  else if (owner) swapIdentities(tracker, track, owner);
  else if (!template) track.template = embedding;
  else if (isSameFace(mismatchedEmbedding, embedding)) splitTrack(tracker, track, embedding);
  else track.mismatchedEmbedding = embedding;
  if (!track.mismatchedEmbedding) track.unconfirmedSinceMs = null;
}
