import { cloneDeep, isPlainObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';

export type FieldPath = string[];

/** The path to every part of a value, lists and objects included. */
export function pathsIn(value: unknown, path: FieldPath = []): FieldPath[] {
  if (!isPlainObject(value) && !Array.isArray(value)) return [];
  return Object.entries(value).flatMap(([key, part]) => [
    [...path, key],
    ...pathsIn(part, [...path, key]),
  ]);
}

export function withField<T extends object>(whole: T, path: FieldPath, value: unknown): T {
  return set(cloneDeep(whole), path, value);
}
