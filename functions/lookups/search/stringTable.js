/** Returns the start offset of each of `lengths` when concatenated, followed by their total. */
export function calculateOffsets(lengths) {
  const offsets = new Uint32Array(lengths.length + 1);
  for (let index = 0; index < lengths.length; index++) {
    offsets[index + 1] = offsets[index] + lengths[index];
  }
  return offsets;
}

/** Packs `strings` into `[lengths, bytes]`, which can be read without creating every string. */
export function packStrings(strings) {
  const lengths = Uint32Array.from(strings, string => Buffer.byteLength(string));
  return [lengths, Buffer.from(strings.join(''))];
}

export function createStringTable(lengths, bytes) {
  const count = lengths.length;
  const offsets = calculateOffsets(lengths);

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
