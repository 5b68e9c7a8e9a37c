import { offsetBetween } from '../../services/location/ground';
import type { FencePictureProps } from '../../services/location/types';

const MARGIN = { side: 44, top: 18, bottom: 46 };
/** Rather than shrink the fence below this, a distant point becomes an arrow at the edge. */
const MIN_FENCE_PX = 22;
const MIN_GRID_PX = 26;

interface PixelPosition {
  x: number;
  y: number;
}

export interface FenceLayout {
  pxPerMetre: number;
  pin: PixelPosition;
  point?: PixelPosition & { beyondEdge: boolean; bearing: number };
  /** The side of a grid square, which is also the length of the scale bar. */
  gridM: number;
}

function roundLengthAbove(metres: number): number {
  const decade = 10 ** Math.floor(Math.log10(metres));
  return ([1, 2, 5].find(step => step * decade >= metres) ?? 10) * decade;
}

/** How far a point sticks out beyond a circle along one axis, with its sign. */
function overhang(offset: number, radius: number): number {
  return Math.sign(offset) * Math.max(0, Math.abs(offset) - radius);
}

/** Fits the fence and the point into the picture at one scale, north up. */
export function layOutFence(
  { fence, point, height, insetTop = 0 }: FencePictureProps,
  width: number,
): FenceLayout {
  const top = insetTop + MARGIN.top;
  const room = {
    x: Math.max(width - 2 * MARGIN.side, 3 * MIN_FENCE_PX),
    y: Math.max(height - top - MARGIN.bottom, 3 * MIN_FENCE_PX),
  };
  const { east, north } = offsetBetween(fence, point ?? fence);
  const spanM = (offset: number): number =>
    2 * fence.radiusM + Math.abs(overhang(offset, fence.radiusM));
  const fitting = Math.min(room.x / spanM(east), room.y / spanM(north));
  const pxPerMetre = Math.max(fitting, MIN_FENCE_PX / fence.radiusM);
  const radius = fence.radiusM * pxPerMetre;

  const beyondEdge = pxPerMetre > fitting;
  const reach = beyondEdge
    ? Math.min((room.x - radius) / Math.abs(east), (room.y - radius) / Math.abs(north))
    : pxPerMetre;
  const away = { x: east * reach, y: -north * reach };
  const pin = {
    x: (width - overhang(away.x, radius)) / 2,
    y: top + (room.y - overhang(away.y, radius)) / 2,
  };
  const bearing = (Math.atan2(east, north) * 180) / Math.PI;

  return {
    pxPerMetre,
    pin,
    point: point && { x: pin.x + away.x, y: pin.y + away.y, beyondEdge, bearing },
    gridM: roundLengthAbove(MIN_GRID_PX / pxPerMetre),
  };
}
