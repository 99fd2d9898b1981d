import { arrayBuffer } from 'node:stream/consumers';
import { extractText } from 'unpdf';

const { text: pageTexts } = await extractText(new Uint8Array(await arrayBuffer(process.stdin)));
process.send(pageTexts, () => process.disconnect());
