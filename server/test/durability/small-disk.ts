import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';

const SIZE = 48 * 1024 * 1024;

function limitFileSize(pid: number, bytes: number | 'unlimited') {
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);
}

/** A file system of its own where mounting is allowed, and otherwise a limit on a file's size. */
export function smallDisk() {
  const folder = mkdtempSync(path.join(tmpdir(), 'paband-disk-'));
  const ballast = path.join(folder, 'ballast');
  const mounted =
    spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${SIZE}`, 'tmpfs', folder]).status === 0;
  onTestFinished(() => {
    if (mounted) execFileSync('umount', [folder]);
    rmSync(folder, { recursive: true });
  });
  return {
    folder,
    leaveRoom(pid: number, bytes: number) {
      if (!mounted) return limitFileSize(pid, bytes);
      expect(() => writeFileSync(ballast, Buffer.alloc(SIZE))).toThrow('ENOSPC');
      truncateSync(ballast, statSync(ballast).size - bytes);
    },
    makeRoom: (pid: number) => (mounted ? rmSync(ballast) : limitFileSize(pid, 'unlimited')),
  };
}
