/** A sampled item that stands for `weight` items of the population. */
export interface Weighted<Item> {
  item: Item;
  weight: number;
}

export function assignWeight<Item>(
  items: readonly Item[],
  weight: number,
): Array<Weighted<Item>> {
  return items.map(item => ({item, weight}));
}

/** Returns the population's total of `getValue`; by default, its size. */
export function sumWeighted<Item>(
  sample: ReadonlyArray<Weighted<Item>>,
  getValue: (item: Item) => number = () => 1,
): number {
  return sample.reduce(
    (sum, {item, weight}) => sum + weight * getValue(item),
    0,
  );
}

/**
 * Draws a systematic sample of at most `maxCount` items that keeps the total
 * weight. Sorting `population` by a predictor of the measured value stratifies it.
 */
export function drawSample<Item>(
  population: ReadonlyArray<Weighted<Item>>,
  maxCount: number,
): Array<Weighted<Item>> {
  if (population.length <= maxCount) {
    return [...population];
  }
  const step = sumWeighted(population) / maxCount;
  const sample: Array<Weighted<Item>> = [];
  let cumulativeWeight = 0;
  let drawnCount = 0;
  for (const {item, weight} of population) {
    cumulativeWeight += weight;
    const drawCount = Math.round(cumulativeWeight / step) - drawnCount;
    if (drawCount > 0) {
      sample.push({item, weight: drawCount * step});
      drawnCount += drawCount;
    }
  }
  return sample;
}
