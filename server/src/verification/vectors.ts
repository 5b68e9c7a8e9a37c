export type ScorePoint = readonly [cosine: number, score: number];

export function dot(a: Float32Array, b: Float32Array): number {
  if (a.length !== b.length) throw new Error(`Vectors of ${a.length} and ${b.length} values`);
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i]! * b[i]!;
  return sum;
}

/** From -1 to 1, and 0 if either vector is all zeros. */
export function cosine(a: Float32Array, b: Float32Array): number {
  return dot(a, b) / (Math.sqrt(dot(a, a) * dot(b, b)) || 1);
}

export function normalise(vector: Float32Array): Float32Array {
  const length = Math.sqrt(dot(vector, vector)) || 1;
  return vector.map(value => value / length);
}

/** The unit vector in the mean direction of one or more unit vectors. */
export function normalisedMean(vectors: Float32Array[]): Float32Array {
  return normalise(vectors.reduce((sum, vector) => sum.map((value, i) => value + vector[i]!)));
}

/** Follows straight lines through points in rising order, and stays level beyond both ends. */
export function scoreFromCosine(value: number, points: readonly ScorePoint[]): number {
  const below = points.findLast(([x]) => x <= value);
  const above = points.find(([x]) => x > value);
  if (!below || !above) return (below ?? above)?.[1] ?? 0;
  return below[1] + ((value - below[0]) / (above[0] - below[0])) * (above[1] - below[1]);
}
