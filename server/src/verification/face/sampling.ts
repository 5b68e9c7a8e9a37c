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
  const corner = pointIn(view, 0, 0);
  const step = stepFrom({ x: 0, y: 0 }, { x: 1 / perSide, y: 0 }, view);
  const share = 1 / (perSide * perSide);

  for (let row = 0; row < view.height * perSide; row++) {
    const rowStart = Math.floor(row / perSide) * view.width;
    for (let column = 0; column < view.width * perSide; column++) {
      // A pixel's value belongs to its centre, half a pixel in from its corner.
      const x = corner.x + step.x * (column + 0.5) - step.y * (row + 0.5) - 0.5;
      const y = corner.y + step.y * (column + 0.5) + step.x * (row + 0.5) - 0.5;
      const left = Math.floor(x);
      const top = Math.floor(y);
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let nearY = Math.max(top, 0); nearY <= top + 1 && nearY < height; nearY++) {
        for (let nearX = Math.max(left, 0); nearX <= left + 1 && nearX < width; nearX++) {
          const weight = share * (1 - Math.abs(x - nearX)) * (1 - Math.abs(y - nearY));
          const source = 3 * (nearY * width + nearX);
          red += weight * rgb[source]!;
          green += weight * rgb[source + 1]!;
          blue += weight * rgb[source + 2]!;
        }
      }
      const target = rowStart + Math.floor(column / perSide);
      planes[target]! += red;
      planes[area + target]! += green;
      planes[2 * area + target]! += blue;
    }
  }
  return planes;
}

export function toGrey(planes: Planes): Float32Array {
  const area = planes.length / 3;
  return planes
    .subarray(0, area)
    .map((red, i) => 0.299 * red + 0.587 * planes[area + i]! + 0.114 * planes[2 * area + i]!);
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
