import { pointIn, stepFrom, type Size, type View } from './geometry';

/** Rows of pixels, three bytes each. */
export interface Picture extends Size {
  rgb: Uint8Array;
}

/** A crop as three planes (red, green, blue) of values from 0 to 255. */
export type Planes = Float32Array;

/** Bilinear, and black outside the picture. */
export function crop(picture: Picture, view: View): Planes {
  return sample(picture, view, 1);
}

/** Like `crop`, but averages all that each pixel covers, so shrinking adds no false detail. */
export function smoothCrop(picture: Picture, view: View): Planes {
  return sample(picture, view, Math.max(1, Math.round(view.scale)));
}

function sample({ rgb, width, height }: Picture, view: View, perSide: number): Planes {
  const area = view.width * view.height;
  const planes = new Float32Array(3 * area);
  const { x: stepX, y: stepY } = stepFrom({ x: 0, y: 0 }, { x: 1 / perSide, y: 0 }, view);
  const share = 1 / (perSide * perSide);
  const rows = view.height * perSide;

  for (let row = 0; row < rows; row++) {
    const start = pointIn(view, 0.5 / (view.width * perSide), (row + 0.5) / rows);
    // A pixel's value belongs to its centre, half a pixel in from its corner.
    let x = start.x - 0.5;
    let y = start.y - 0.5;
    const rowStart = Math.floor(row / perSide) * view.width;
    for (let target = rowStart; target < rowStart + view.width; target++) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let i = 0; i < perSide; i++, x += stepX, y += stepY) {
        if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;
        const left = x | 0;
        const top = y | 0;
        // The weights of the four nearest pixels, by compass point.
        const south = share * (y - top);
        const se = south * (x - left);
        const sw = south - se;
        const ne = (share - south) * (x - left);
        const nw = share - south - ne;
        const n = 3 * (top * width + left);
        const s = n + 3 * width;
        red += nw * rgb[n]! + ne * rgb[n + 3]! + sw * rgb[s]! + se * rgb[s + 3]!;
        green += nw * rgb[n + 1]! + ne * rgb[n + 4]! + sw * rgb[s + 1]! + se * rgb[s + 4]!;
        blue += nw * rgb[n + 2]! + ne * rgb[n + 5]! + sw * rgb[s + 2]! + se * rgb[s + 5]!;
      }
      planes[target]! += red;
      planes[area + target]! += green;
      planes[2 * area + target]! += blue;
    }
  }
  return planes;
}

export function toGrey(planes: Planes): Float32Array {
  const area = planes.length / 3;
  const grey = new Float32Array(area);
  for (let i = 0; i < area; i++) {
    grey[i] = 0.299 * planes[i]! + 0.587 * planes[area + i]! + 0.114 * planes[2 * area + i]!;
  }
  return grey;
}

export function toBgr(planes: Planes): Float32Array {
  const area = planes.length / 3;
  const swapped = planes.slice();
  swapped.set(planes.subarray(2 * area), 0);
  swapped.set(planes.subarray(0, area), 2 * area);
  return swapped;
}

/** Moves values from 0 to 255 into about -1 to 1. */
export function centreOn(middle: number, values: Float32Array): Float32Array {
  const centred = new Float32Array(values.length);
  for (let i = 0; i < values.length; i++) centred[i] = (values[i]! - middle) / 128;
  return centred;
}
