import type { Rectangle, Size } from '@lintel/vision';

/** The detector's box ends at the eyebrows and the chin; the frame takes in the whole head. */
const FRAME_MARGIN = { side: 0.08, top: 0.28, bottom: 0.06 };
/** The side of the guide shown while nobody is in view, as a fraction of the short side. */
const GUIDE_FRACTION = 0.36;

function addMargin({ x, y, width, height }: Rectangle): Rectangle {
  const { side, top, bottom } = FRAME_MARGIN;
  return {
    x: x - side * width,
    y: y - top * height,
    width: width * (1 + 2 * side),
    height: height * (1 + top + bottom),
  };
}

/** Where to draw the face frame in `viewport`. `boundingBox` is in unmirrored fractions of it. */
export function getFrameRectangle(
  boundingBox: Rectangle | undefined,
  viewport: Size,
  isMirrored: boolean,
): Rectangle {
  if (!boundingBox) {
    const side = GUIDE_FRACTION * Math.min(viewport.width, viewport.height);
    const { width, height } = addMargin({ x: 0, y: 0, width: side, height: side });
    return { x: (viewport.width - width) / 2, y: (viewport.height - height) / 2, width, height };
  }
  const { x, y, width, height } = boundingBox;
  return addMargin({
    x: (isMirrored ? 1 - x - width : x) * viewport.width,
    y: y * viewport.height,
    width: width * viewport.width,
    height: height * viewport.height,
  });
}
