/** Caches `compute(object)` for as long as `object` lives. The object must not be mutated. */
export function memoizeByObject(compute) {
  const results = new WeakMap();
  return object => {
    if (!results.has(object)) {
      results.set(object, compute(object));
    }
    return results.get(object);
  };
}
