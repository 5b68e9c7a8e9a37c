import { hash } from 'node:crypto';

/** The same seed gives the same throws. */
export class Dice {
  #throws = 0;

  constructor(private readonly seed: number) {}

  below(limit: number): number {
    return Number.parseInt(this.#digits().slice(0, 12), 16) % limit;
  }

  oneIn(odds: number): boolean {
    return this.below(odds) === 0;
  }

  pick<T>(choices: readonly T[]): T {
    return choices[this.below(choices.length)] as T;
  }

  uuid(): string {
    return this.#digits().replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
  }

  #digits(): string {
    return hash('sha256', `${this.seed}/${this.#throws++}`);
  }
}
