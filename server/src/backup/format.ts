import { gunzipSync, gzipSync } from 'node:zlib';
import { number, object, string, type InferType } from 'yup';
import { isKnownMigration } from '../database/migrations';
import { OperatorError } from '../startup/operator-error';
import type { Entry } from './archive';

/** Raise it when the archive's layout changes. A change to the tables is a migration instead. */
const FORMAT = 1;
const MANIFEST = 'manifest.json';

const manifestShape = object({
  release: string().required(),
  takenAt: string().required(),
  /** The last migration that the records had been through. */
  migration: string().required(),
  fingerprint: string().required(),
  /** Only in a backup made with `--with-key`. */
  secret: string(),
  records: number().required(),
  files: number().required(),
});

export type Manifest = InferType<typeof manifestShape>;

export type Row = Record<string, unknown>;

export function manifestEntry(manifest: Manifest): Entry {
  return { name: MANIFEST, bytes: Buffer.from(JSON.stringify({ format: FORMAT, ...manifest })) };
}

export function recordsEntry(table: string, part: number, rows: Row[]): Entry {
  return { name: `records/${table}/${part}.json.gz`, bytes: gzipSync(JSON.stringify(rows)) };
}

export function mediaEntry(ref: string, sealed: Uint8Array): Entry {
  return { name: `media/${ref}`, bytes: Buffer.from(sealed) };
}

export function readManifest({ name, bytes }: Entry): Manifest {
  if (name !== MANIFEST) throw new Error('it does not start with a manifest');
  const stated = JSON.parse(bytes.toString()) as Manifest & { format: number };
  if (stated.format > FORMAT || !isKnownMigration(manifestShape.validateSync(stated).migration)) {
    throw new OperatorError(
      `This backup needs Paband ${stated.release} or later. Upgrade, then restore it.`,
    );
  }
  return stated;
}

export function refOf({ name }: Entry): string | undefined {
  // Two plain names, so that no entry can point outside the store.
  return /^media\/([\w-]+\/[\w-]+)$/.exec(name)?.[1];
}

export function recordsOf({ name, bytes }: Entry): { table: string; rows: Row[] } | undefined {
  const table = /^records\/(.+)\/\d+\.json\.gz$/.exec(name)?.[1];
  return table ? { table, rows: JSON.parse(gunzipSync(bytes).toString()) as Row[] } : undefined;
}
