/** Returns the largest size with the proportions of `contentSize` that fits into `viewSize`. */
export function fitSize(contentSize, viewSize) {
  const scale = Math.min(viewSize.width / contentSize.width, viewSize.height / contentSize.height);
  return { width: contentSize.width * scale, height: contentSize.height * scale };
}
