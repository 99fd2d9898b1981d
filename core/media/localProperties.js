/** Returns `attachment` without the properties that only mean something on the capturing device. */
export function omitLocalProperties({ localUri, status, ...attachment }) {
  return attachment;
}
