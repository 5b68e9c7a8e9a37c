import type { FastifyRequest } from 'fastify';
import { Problem } from './problem';

export const MEGABYTE = 1024 * 1024;

export interface Upload {
  fields: Map<string, unknown>;
  /** In the order sent. */
  files: { field: string; bytes: Buffer }[];
}

interface UploadLimits {
  files: number;
  totalBytes: number;
}

function tooLarge(field: string, { totalBytes }: UploadLimits): Problem {
  return new Problem(413, 'too_large', {
    errors: { [field]: 'too_many_megabytes' },
    values: { megabytes: totalBytes / MEGABYTE },
  });
}

async function readParts(request: FastifyRequest, limits: UploadLimits): Promise<Upload> {
  const upload: Upload = { fields: new Map(), files: [] };
  let room = limits.totalBytes;
  const parts = request.parts({
    limits: { files: limits.files, fileSize: room + 1, fields: 4, fieldSize: MEGABYTE },
  });
  for await (const part of parts) {
    if (!part.fieldname) throw new Problem(400, 'unreadable_request');
    if (part.type === 'field') {
      upload.fields.set(part.fieldname, part.value);
      continue;
    }
    const chunks: Buffer[] = [];
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      room -= chunk.length;
      if (room < 0) throw tooLarge(part.fieldname, limits);
      chunks.push(chunk);
    }
    upload.files.push({ field: part.fieldname, bytes: Buffer.concat(chunks) });
  }
  return upload;
}

/** Reads a multipart body into memory, and stops as soon as it passes the limits. */
export async function readUpload(request: FastifyRequest, limits: UploadLimits): Promise<Upload> {
  if (!request.isMultipart()) throw new Problem(415, 'unreadable_request');
  try {
    return await readParts(request, limits);
  } catch (error) {
    // Left unread, the rest would block the client's next request on this connection.
    request.raw.unpipe().resume();
    const pastLimit =
      error instanceof Problem || (error as { statusCode?: number }).statusCode === 413;
    throw pastLimit ? error : new Problem(400, 'unreadable_request');
  }
}
