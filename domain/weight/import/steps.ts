import type { Steps } from './import.type';

export const ROWS_PER_STEP = 250;

/** Maps the progress of `steps` onto the interval from `start` to `end`. */
export function* scaleProgress<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}

export function* visitInSteps<Item>(
  items: Item[],
  visit: (item: Item, index: number) => void,
): Steps<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ROWS_PER_STEP === 0) yield index / items.length;
    visit(items[index], index);
  }
}

export function runToCompletion<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
