const REVEAL_MARGIN = 8;

/** A vertical extent, measured from the top of a scroll view's content. */
interface Extent {
  top: number;
  height: number;
}

/** Returns the nearest scroll offset that shows `target`, or its end if it is too tall. */
export function getRevealingOffset(target: Extent, viewport: Extent): number {
  if (viewport.height === 0) {
    return viewport.top;
  }
  const offsetAtTop = target.top - REVEAL_MARGIN;
  const offsetAtBottom = target.top + target.height + REVEAL_MARGIN - viewport.height;
  return Math.max(Math.min(viewport.top, offsetAtTop), offsetAtBottom, 0);
}
