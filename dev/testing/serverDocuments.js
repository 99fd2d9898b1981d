import supertest from 'supertest';
import { EMULATOR_ENVIRONMENT } from '../scripts/environment.js';

function getRootPath(projectId) {
  return `projects/${projectId}/databases/(default)/documents`;
}

// The Firestore emulator lets the token `owner` bypass the rules, as the Admin SDK does.
function sendRequest(method, path, body) {
  const request = supertest(`http://${EMULATOR_ENVIRONMENT.FIRESTORE_EMULATOR_HOST}`)[method](path);
  return request.set('Authorization', 'Bearer owner').send(body).expect(200);
}

/** Returns the fields of every document by its path, in the typed JSON of Firestore's REST API. */
export async function readAllDocuments(projectId) {
  const rootPath = getRootPath(projectId);
  const structuredQuery = { from: [{ allDescendants: true }] };
  const { body } = await sendRequest('post', `/v1/${rootPath}:runQuery`, { structuredQuery });
  return Object.fromEntries(
    body.map(({ document }) => [document.name.slice(rootPath.length + 1), document.fields]),
  );
}

/** Writes `fieldsByPath`, a result of `readAllDocuments`. */
export async function writeAllDocuments(projectId, fieldsByPath) {
  const rootPath = getRootPath(projectId);
  const writes = Object.entries(fieldsByPath).map(([path, fields]) => ({
    update: { name: `${rootPath}/${path}`, fields },
  }));
  await sendRequest('post', `/v1/${rootPath}:commit`, { writes });
}

export async function deleteAllDocuments(projectId) {
  await sendRequest('delete', `/emulator/v1/${getRootPath(projectId)}`);
}
