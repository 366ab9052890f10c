/** `items` in runs of `size`. The last may be shorter. */
export const chunk = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, run) =>
    items.slice(run * size, (run + 1) * size),
  );
