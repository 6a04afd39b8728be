import { createHash } from 'node:crypto';

/** Gives the same sequence for the same seed. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** From 0 up to, but not including, 1. */
  drawFraction(): number {
    return (
      createHash('sha1').update(`${this.seed}/${this.drawCount++}`).digest().readUInt32BE() /
      2 ** 32
    );
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  /** Earlier items are more likely. */
  drawItem<Item>(items: Item[]): Item {
    const item = items[Math.floor(this.drawFraction() ** 2 * items.length)];
    if (item === undefined) throw new Error('drawItem requires at least one item');
    return item;
  }
}
