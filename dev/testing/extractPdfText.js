import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

// PDF.js is an ES module that Jest cannot load, so it runs in a process of its own.
const WORKER_PATH = path.join(import.meta.dirname, 'extractPdfTextWorker.js');

/** Returns the text of each page of the PDF in `bytes`, with all white space as single spaces. */
export async function extractPdfPages(bytes) {
  const worker = fork(WORKER_PATH, { execArgv: [], stdio: ['pipe', 'ignore', 'inherit', 'ipc'] });
  worker.stdin.end(bytes);
  const [pageTexts] = await once(worker, 'message');
  return pageTexts.map(pageText => pageText.replace(/\s+/g, ' '));
}

export async function extractPdfText(bytes) {
  return (await extractPdfPages(bytes)).join(' ');
}
