// Two overlaid squares intersect at 0.765 of their radius; a little more gives softer points.
const STAR_INNER_RADIUS_RATIO = 0.8;
const STAR_VERTEX_COUNT = 16;

/** The point `turn` (0 to 1) of the way clockwise from the top of a circle centred at (`center`, `center`). */
export function getCirclePoint(center: number, radius: number, turn: number): { x: number; y: number } {
  const angle = turn * 2 * Math.PI;
  return { x: center + radius * Math.sin(angle), y: center - radius * Math.cos(angle) };
}

/** The SVG `points` of an eight-pointed star. */
export function getStarPoints(center: number, radius: number): string {
  return Array.from({ length: STAR_VERTEX_COUNT }, (_, index) => {
    const vertexRadius = index % 2 === 0 ? radius : radius * STAR_INNER_RADIUS_RATIO;
    const { x, y } = getCirclePoint(center, vertexRadius, index / STAR_VERTEX_COUNT);
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  }).join(' ');
}
