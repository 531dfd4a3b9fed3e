/**
 * Drops the console errors that match `pattern`, and returns a function that ends this. It filters
 * the console instead of the `logError` port because React logs render errors itself.
 */
export function suppressConsoleError(pattern: RegExp): () => void {
  const writeError = console.error;
  console.error = (...parameters: unknown[]) => {
    if (!pattern.test(parameters.map(String).join(' '))) {
      writeError(...parameters);
    }
  };
  return () => (console.error = writeError);
}
