import type { Rectangle, Size } from './image';
import { clamp } from './math';

export interface Point {
  x: number;
  y: number;
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function computeDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** The fraction of `box`'s area that lies inside `bounds`. */
export function computeCoverage(box: Rectangle, bounds: Rectangle): number {
  'worklet';
  const width = Math.min(box.x + box.width, bounds.x + bounds.width) - Math.max(box.x, bounds.x);
  const height = Math.min(box.y + box.height, bounds.y + bounds.height) - Math.max(box.y, bounds.y);
  return (Math.max(0, width) * Math.max(0, height)) / (box.width * box.height);
}

export function computeIntersectionOverUnion(first: Rectangle, second: Rectangle): number {
  'worklet';
  const firstArea = first.width * first.height;
  const intersection = computeCoverage(first, second) * firstArea;
  return intersection / (firstArea + second.width * second.height - intersection);
}

/** A square of `scale` times the width of `box` around it, shrunk and shifted to fit `bounds`. */
export function fitSquare(box: Rectangle, scale: number, bounds: Size): Rectangle {
  'worklet';
  const side = Math.min(scale * box.width, bounds.width, bounds.height);
  const center = getCenter(box);
  return {
    x: clamp(center.x - side / 2, 0, bounds.width - side),
    y: clamp(center.y - side / 2, 0, bounds.height - side),
    width: side,
    height: side,
  };
}
