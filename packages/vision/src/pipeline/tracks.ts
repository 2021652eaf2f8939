import type { Detection } from '../face/detection';
import { computeDistance, computeIntersectionOverUnion, getCenter } from '../geometry';
import type { Rectangle } from '../image';
import type { Region } from '../models/sampling';

/** The longest detection gap that a track survives. */
const TRACK_TIMEOUT_MS = 2000;
/** A shorter gap is a miss of the detector, in which nobody can take another's position. */
const MIN_CHANGEOVER_MS = 250;
const MIN_ASSOCIATION_OVERLAP = 0.15;
/** A stable face moves, in face widths, by at most the detector's jitter plus a slow drift. */
const MAX_JITTER = 0.08;
const MAX_DRIFT_PER_SEC = 0.8;

export interface Track {
  id: number;
  /** The embedding of the person whom `id` stands for; null until their first good frame. */
  template: number[] | null;
  /** The latest embedding, when it did not match `template`. */
  mismatchedEmbedding: number[] | null;
  identifiedAtMs: number;
  /** The start of a detection gap after which the face has not been identified. */
  unconfirmedSinceMs: number | null;
  detection: Detection;
  isVisible: boolean;
  lastSeenAtMs: number;
  /** Consecutive frames in which the face was detected at nearly the same position. */
  stableFrameCount: number;
  isMoving: boolean;
  /** From the mesh of the previous frame, when the face has stayed there. */
  meshRegion: Region | null;
}

export interface Tracker {
  tracks: Track[];
  lastTrackId: number;
}

/** When the person whom the track's id stands for was last known to be in it. */
export function getLastPresenceMs(track: Track): number {
  'worklet';
  return track.unconfirmedSinceMs ?? track.lastSeenAtMs;
}

function isStableMotion(previous: Rectangle, current: Rectangle, elapsedMs: number): boolean {
  'worklet';
  const shift = computeDistance(getCenter(previous), getCenter(current));
  const change = Math.max(shift, Math.abs(current.width - previous.width)) / current.width;
  return change <= MAX_JITTER + (MAX_DRIFT_PER_SEC * elapsedMs) / 1000;
}

function continueTrack(track: Track, detection: Detection, nowMs: number): void {
  'worklet';
  const elapsedMs = nowMs - track.lastSeenAtMs;
  const isStable =
    track.isVisible &&
    isStableMotion(track.detection.boundingBox, detection.boundingBox, elapsedMs);
  track.stableFrameCount = isStable ? track.stableFrameCount + 1 : 1;
  track.isMoving = track.isVisible && !isStable;
  if (!isStable) track.meshRegion = null;
  if (!track.isVisible && elapsedMs >= MIN_CHANGEOVER_MS)
    track.unconfirmedSinceMs = getLastPresenceMs(track);
  track.detection = detection;
  track.lastSeenAtMs = nowMs;
}

/** Greedy assignment: tracks that were visible in the previous frame first, then by overlap. */
function associateDetections(tracks: Track[], detections: Detection[]): Map<Track, Detection> {
  'worklet';
  const pairs = tracks
    .flatMap(track =>
      detections.map(detection => ({
        track,
        detection,
        overlap: computeIntersectionOverUnion(track.detection.boundingBox, detection.boundingBox),
      })),
    )
    .filter(pair => pair.overlap >= MIN_ASSOCIATION_OVERLAP)
    .sort(
      (first, second) =>
        Number(second.track.isVisible) - Number(first.track.isVisible) ||
        second.overlap - first.overlap,
    );
  const assignments = new Map<Track, Detection>();
  for (const { track, detection } of pairs) {
    const isTaken = assignments.has(track) || Array.from(assignments.values()).includes(detection);
    if (!isTaken) assignments.set(track, detection);
  }
  return assignments;
}

export function updateTracks(tracker: Tracker, detections: Detection[], nowMs: number): void {
  'worklet';
  const assignments = associateDetections(tracker.tracks, detections);
  for (const track of tracker.tracks) {
    const detection = assignments.get(track);
    if (detection) continueTrack(track, detection, nowMs);
    track.isVisible = detection !== undefined;
  }
  tracker.tracks = tracker.tracks.filter(track => nowMs - track.lastSeenAtMs <= TRACK_TIMEOUT_MS);
  const assignedDetections = new Set(assignments.values());
  for (const detection of detections) {
    if (assignedDetections.has(detection)) continue;
    tracker.tracks.push({
      id: ++tracker.lastTrackId,
      template: null,
      mismatchedEmbedding: null,
      identifiedAtMs: -Infinity,
      unconfirmedSinceMs: null,
      detection,
      isVisible: true,
      lastSeenAtMs: nowMs,
      stableFrameCount: 1,
      isMoving: false,
      meshRegion: null,
    });
  }
}
