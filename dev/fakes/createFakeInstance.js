import isEqual from 'fast-deep-equal';
import { PROJECT_ID, WORKSPACE_HOST } from '../localInstance.js';
import { AUTH_HOSTS, createFakeAuthServer } from './createFakeAuthServer.js';
import { createErrorReply, createFakeRouter } from './createFakeRouter.js';
import { createFakeSessionServer } from './live/createFakeSessionServer.js';

const DEFAULT_SETTINGS = {
  name: 'Test Immobilien AG',
  languages: ['de', 'fr', 'it', 'en'],
  requires2fa: false,
  isDemo: false,
  firebaseConfig: { apiKey: 'fake-api-key', projectId: PROJECT_ID },
};

function summarizeForm({ id, version, title, updatedAt, isPublic = false }) {
  return { id, version, title, updatedAt, isPublic };
}

/**
 * An in-memory instance with the routes for forms, lists and responses. It checks no access and
 * validates nothing: the server's own tests cover that. Features add routes with `addRoute`.
 */
export function createFakeInstance({
  host = WORKSPACE_HOST,
  settings,
  forms = [],
  lists = [],
} = {}) {
  const router = createFakeRouter();
  const auth = createFakeAuthServer();
  const currentForms = new Map();
  const formVersions = new Map();
  const listsById = new Map();
  const responses = new Map();

  function publishForm(form) {
    const publishedForm = { version: 1, updatedAt: new Date().toISOString(), ...form };
    currentForms.set(form.id, publishedForm);
    formVersions.set(`${form.id}/${publishedForm.version}`, publishedForm);
  }

  function saveList(list) {
    listsById.set(list.id, { version: 1, ...list });
  }

  function storeResponse({ params: { id }, headers, body }) {
    if (!responses.has(id)) {
      if (!currentForms.has(body.formId)) {
        return createErrorReply(410, 'formWithdrawn');
      }
      responses.set(id, { ...body, id, submittedAt: new Date().toISOString() });
    }
    const { values, submittedAt } = responses.get(id);
    const receiptToken = headers['x-public-token'] && `receipt-${id}`;
    return isEqual(values, body.values)
      ? { id, submittedAt, receiptToken }
      : createErrorReply(409, 'responseConflict');
  }

  router.addRoute('GET /instance', () => ({ ...DEFAULT_SETTINGS, ...settings }));
  router.addRoute('GET /forms', () => ({
    forms: [...currentForms.values()].map(summarizeForm),
    lists: [...listsById.values()].map(({ id, version }) => ({ id, version })),
  }));
  router.addRoute(
    'GET /forms/:id/versions/:version',
    ({ params }) =>
      formVersions.get(`${params.id}/${params.version}`) ?? createErrorReply(404, 'notFound'),
  );
  router.addRoute(
    'GET /lists/:id',
    ({ params }) => listsById.get(params.id) ?? createErrorReply(404, 'notFound'),
  );
  router.addRoute('PUT /responses/:id', storeResponse);

  forms.forEach(publishForm);
  lists.forEach(saveList);

  return {
    host,
    auth,
    sessions: createFakeSessionServer(router),
    addRoute: router.addRoute,
    getRequests: router.getRequests,
    publishForm,
    saveList,
    withdrawForm: formId => currentForms.delete(formId),
    getResponses: () => [...responses.values()],

    /** Any other host fails as an unresolvable name does. */
    async handleRequest(request) {
      const requestHost = new URL(request.url).host;
      if (requestHost === host) {
        const idToken = request.headers.get('Authorization');
        return idToken && auth.isTokenExpired(idToken)
          ? createErrorReply(401, 'unauthenticated')
          : router.handleRequest(request);
      }
      if (AUTH_HOSTS.includes(requestHost)) {
        return auth.handleRequest(request);
      }
      throw new TypeError('Network request failed');
    },
  };
}
