const MAX_CACHE_SIZE = 20_000;

/** Caches `parse` by its text. An export repeats a few hundred dates and values many times over. */
export function memoizeParser<Result extends object | string | number | null>(
  parse: (text: string) => Result,
): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    let result = resultsByText.get(text);
    if (result === undefined) {
      result = parse(text);
      if (resultsByText.size < MAX_CACHE_SIZE) resultsByText.set(text, result);
    }
    return result;
  };
}
