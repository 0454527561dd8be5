import { sumBy } from '../domain/objects';

const YIELD_INTERVAL_MS = 100;

/**
 * Returns `reportProgress(fraction)`, which a long task awaits between chunks of
 * work. Promises alone never leave the microtask queue, so it waits on a timer
 * now and then, which lets React render and handle touches.
 */
export function createProgressReporter(onProgress) {
  let lastYieldTime = -Infinity;

  return async function reportProgress(fraction) {
    if (performance.now() - lastYieldTime < YIELD_INTERVAL_MS) return;
    onProgress?.(fraction);
    await new Promise(resolve => setTimeout(resolve));
    lastYieldTime = performance.now();
  };
}

/** Returns one reporter per step, each mapping its 0 to 1 onto a share of the whole that follows `weights`. */
export function splitProgress(reportProgress, weights) {
  const totalWeight = sumBy(weights, weight => weight);
  let completedWeight = 0;

  return weights.map(weight => {
    const startWeight = completedWeight;
    completedWeight += weight;
    return fraction =>
      reportProgress((startWeight + weight * fraction) / totalWeight);
  });
}
