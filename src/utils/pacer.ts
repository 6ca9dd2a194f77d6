const WORK_SLICE_MS = 30;

/** Await the result often in long work: it lets the screen draw, once a slice of work has been done. */
export function pacer(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < WORK_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    since = performance.now();
  };
}
