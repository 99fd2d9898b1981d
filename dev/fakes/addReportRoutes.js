import { getResponseTitle, matchesSearchQuery } from '@constata/core';
import { calculateSha256 } from '../../functions/storage/hashing.js';

const PAGE_SIZE = 30;

/**
 * Adds Sent, receipts and reports for the responses to `form` to the fake `instance`, and returns
 * it. Every receipt opens the first response, and a report's content is `%PDF <language>`.
 */
export function addReportRoutes(instance, form) {
  const getContent = ({ params }) => `%PDF ${params.language}`;
  const listResponses = () =>
    instance.getResponses().map(response => ({
      ...response,
      form,
      formTitle: form.title,
      title: getResponseTitle(form, response.values, {}),
      listsById: {},
    }));

  instance.addRoute('GET /responses', ({ query: { q, cursor = 0 } }) => {
    const matches = listResponses()
      .filter(({ title }) => matchesSearchQuery(title, q))
      .reverse();
    const endIndex = Number(cursor) + PAGE_SIZE;
    return {
      results: matches.slice(cursor, endIndex),
      nextCursor: endIndex < matches.length ? endIndex : null,
    };
  });
  instance.addRoute('GET /responses/:id', ({ params }) =>
    listResponses().find(({ id }) => id === params.id),
  );
  instance.addRoute('GET /receipt', () => listResponses()[0] ?? { title: '', submittedAt: null });

  for (const path of ['/responses/:id/reports/:language', '/receipt/reports/:language']) {
    instance.addRoute(`GET ${path}`, request => new Response(getContent(request)));
    instance.addRoute(`POST ${path}`, request => ({
      bytes: getContent(request).length,
      sha256: calculateSha256(getContent(request)),
    }));
  }
  return instance;
}
