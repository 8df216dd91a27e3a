export interface Size {
  width: number;
  height: number;
}

/** Scales `size` down, never up, so that its long edge is at most `maxLongEdge`. */
export function fitLongEdge({ width, height }: Size, maxLongEdge: number): Size {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The largest size with the proportions of `content` that fits in `frame`. */
export function containSize(content: Size, frame: Size): Size {
  const scale = Math.min(frame.width / content.width, frame.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Limits a pan along one axis, so that no edge of the content moves inside the frame. */
export function clampOffset(offset: number, contentLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - frameLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** The grid index under a tile that was dragged from `index` by `offset`, measured in cells. */
export function findDropIndex(
  index: number,
  offset: { x: number; y: number },
  columnCount: number,
  itemCount: number,
): number {
  const column = Math.min(
    columnCount - 1,
    Math.max(0, (index % columnCount) + Math.round(offset.x)),
  );
  const row = Math.max(0, Math.floor(index / columnCount) + Math.round(offset.y));
  return Math.min(itemCount - 1, row * columnCount + column);
}
