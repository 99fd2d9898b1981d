/** Returns the start offset of each of `items` when concatenated, followed by the total length. */
export function calculateOffsets(items, getLength) {
  const offsets = new Uint32Array(items.length + 1);
  items.forEach((item, index) => {
    offsets[index + 1] = offsets[index] + getLength(item);
  });
  return offsets;
}

/** Packs `strings` into `[offsets, bytes]`, which can be read without creating every string. */
export function packStrings(strings) {
  const offsets = calculateOffsets(strings, string => Buffer.byteLength(string));
  const bytes = Buffer.alloc(offsets.at(-1));
  strings.forEach((string, index) => bytes.write(string, offsets[index]));
  return [offsets, bytes];
}

export function createStringTable(offsets, bytes) {
  const count = offsets.length - 1;

  function getString(index) {
    return bytes.toString('utf8', offsets[index], offsets[index + 1]);
  }

  /** Returns the index of the first string that is not less than `string`, in a sorted table. */
  function findLowerBound(string) {
    let low = 0;
    let high = count;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (getString(middle) < string) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  return { count, getString, findLowerBound };
}
