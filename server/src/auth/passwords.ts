import { hash, verify } from '@node-rs/argon2';
import PQueue from 'p-queue';

// OWASP's figures for Argon2id, which is the library's default variant.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Hashing shares Node's four pool threads with the writing of punch photos.
const hashing = new PQueue({ concurrency: 2 });

// Urdu keyboards differ in how they compose the same letter.
const composed = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hashing.add(() => hash(composed(password), COST));
}

export function passwordFits(passwordHash: string, password: string): Promise<boolean> {
  return hashing.add(() => verify(passwordHash, composed(password)));
}
