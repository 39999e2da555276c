import { createHash } from 'node:crypto';

/** The source of every choice in a run, so that a seed repeats it. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  private drawBytes() {
    return createHash('md5').update(`${this.seed}:${this.drawCount++}`).digest();
  }

  drawInteger(exclusiveMax: number) {
    return this.drawBytes().readUInt32BE() % exclusiveMax;
  }

  drawBoolean(probability: number) {
    return this.drawInteger(1000) < probability * 1000;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(items.length)];
  }

  drawWeightedItem<Item>(entries: [weight: number, item: Item][]): Item {
    return this.drawItem(entries.flatMap(([weight, item]) => Array(weight).fill(item)));
  }

  drawUuid() {
    const digits = this.drawBytes().toString('hex');
    return digits.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }
}
