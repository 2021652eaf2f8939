import { getCenter } from '../geometry';
import type { Rectangle, Size } from '../image';
import { clamp, DEGREES_PER_RADIAN } from '../math';

/** At this field of view a face 1 m away covers the fifth of the preview that the gate asks for. */
const PREVIEW_FIELD_OF_VIEW_DEGREES = 38;
export const MAX_ADAPTIVE_ZOOM = 2;
/** The adaptive zoom enlarges a smaller face to this fraction of the preview's width. */
const TARGET_FACE_WIDTH = 0.27;
/** Face widths to keep between a face's centre and the preview's edges. */
const EDGE_CLEARANCE = 0.6;
/** A smaller relative change of the ideal zoom is ignored, so that jitter does not move it. */
const ZOOM_DEADBAND = 0.1;
const ZOOM_TIME_CONSTANT_MS = 110;
/** How long the zoom stays after the face was last detected. */
const ZOOM_HOLD_MS = 700;

export interface ZoomState {
  current: number;
  target: number;
  holdUntilMs: number;
}

/** The part of the frame that the preview shows, in pixels. */
export function getPreviewRectangle(frame: Size, aspectRatio: number, zoom: number): Rectangle {
  'worklet';
  // Before its first layout a viewport has no aspect ratio.
  const ratio =
    aspectRatio > 0 && aspectRatio < Infinity ? aspectRatio : frame.width / frame.height;
  const width = Math.min(frame.width, frame.height * ratio) / zoom;
  const height = width / ratio;
  return { x: (frame.width - width) / 2, y: (frame.height - height) / 2, width, height };
}

export function convertToPreviewFractions(box: Rectangle, preview: Rectangle): Rectangle {
  'worklet';
  return {
    x: (box.x - preview.x) / preview.width,
    y: (box.y - preview.y) / preview.height,
    width: box.width / preview.width,
    height: box.height / preview.height,
  };
}

/** The zoom for a known lens. `widestPreview` is the preview at zoom 1. */
export function computeLensZoom(
  frame: Size,
  fieldOfViewDegrees: number,
  widestPreview: Size,
): number {
  'worklet';
  const frameTangent = Math.tan(fieldOfViewDegrees / DEGREES_PER_RADIAN / 2);
  const previewTangent = Math.tan(PREVIEW_FIELD_OF_VIEW_DEGREES / DEGREES_PER_RADIAN / 2);
  return Math.max(1, ((widestPreview.width / frame.width) * frameTangent) / previewTangent);
}

function computeIdealZoom(faceBox: Rectangle, widestPreview: Rectangle): number {
  'worklet';
  const faceCenter = getCenter(faceBox);
  const center = getCenter(widestPreview);
  const clearance = EDGE_CLEARANCE * faceBox.width;
  const zoom = Math.min(
    (TARGET_FACE_WIDTH * widestPreview.width) / faceBox.width,
    widestPreview.width / 2 / (Math.abs(faceCenter.x - center.x) + clearance),
    widestPreview.height / 2 / (Math.abs(faceCenter.y - center.y) + clearance),
  );
  return clamp(zoom, 1, MAX_ADAPTIVE_ZOOM);
}

/** For an unknown lens: aims the zoom so that it frames `faceBox`. */
export function aimZoom(
  zoom: ZoomState,
  faceBox: Rectangle,
  widestPreview: Rectangle,
  nowMs: number,
): void {
  'worklet';
  const idealZoom = computeIdealZoom(faceBox, widestPreview);
  const isAtLimit = idealZoom === 1 || idealZoom === MAX_ADAPTIVE_ZOOM;
  if (isAtLimit || Math.abs(idealZoom / zoom.target - 1) > ZOOM_DEADBAND) zoom.target = idealZoom;
  zoom.holdUntilMs = nowMs + ZOOM_HOLD_MS;
}

export function easeZoom(zoom: ZoomState, nowMs: number, elapsedMs: number): void {
  'worklet';
  if (nowMs > zoom.holdUntilMs) zoom.target = 1;
  const remainder = (zoom.current - zoom.target) * Math.exp(-elapsedMs / ZOOM_TIME_CONSTANT_MS);
  zoom.current = zoom.target + (Math.abs(remainder) < 0.002 ? 0 : remainder);
}
