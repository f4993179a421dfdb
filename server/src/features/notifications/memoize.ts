const mostKept = 500;

/** Keeps the latest answers of a pure function that a fan-out asks the same thing many times. */
export function memoize<Args extends unknown[], Result>(
  work: (...args: Args) => Result,
  keyOf: (...args: Args) => string = (...args) => JSON.stringify(args),
): (...args: Args) => Result {
  const answers = new Map<string, Result>();
  return (...args) => {
    const key = keyOf(...args);
    if (!answers.has(key)) {
      if (answers.size === mostKept) answers.clear();
      answers.set(key, work(...args));
    }
    return answers.get(key) as Result;
  };
}
