import { Circle } from 'react-native-svg';
import { getCirclePoint } from './geometry';

interface BeadCircleProps {
  center: number;
  radius: number;
  beadCount: number;
  getBead(index: number): { radius: number; color: string };
  /** The number of evenly spaced positions. More than `beadCount` leaves a gap. */
  positionCount?: number;
  /** The position of the first bead, clockwise from the top. */
  firstPosition?: number;
}

/** A static ring of beads, for use inside an Svg. */
export function BeadCircle({
  center,
  radius,
  beadCount,
  getBead,
  positionCount = beadCount,
  firstPosition = 0,
}: BeadCircleProps) {
  return Array.from({ length: beadCount }, (_, index) => {
    const { x, y } = getCirclePoint(center, radius, (firstPosition + index) / positionCount);
    const bead = getBead(index);
    return <Circle key={index} cx={x} cy={y} r={bead.radius} fill={bead.color} />;
  });
}
