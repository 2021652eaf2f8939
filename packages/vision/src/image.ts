export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** Upright, unmirrored RGBA pixels. `bytesPerRow` may exceed `4 * width`. */
export interface RgbaImage extends Size {
  pixels: Uint8Array;
  bytesPerRow: number;
}
