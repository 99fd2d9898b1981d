import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

export function compressJson(value) {
  return promisify(gzip)(JSON.stringify(value));
}

export async function decompressJson(bytes) {
  return JSON.parse(await promisify(gunzip)(bytes));
}
