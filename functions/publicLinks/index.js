import { buildAppLink, formatSessionCode, isSessionCode, localizeText } from '@constata/core';
import { Router } from 'express';
import { getInstanceHost } from '../config.js';
import { getFormSummary } from '../forms/formStore.js';
import { getInstanceSettings } from '../instance/instanceStore.js';
import { getPageLanguage, sendPage } from '../pages/sendPage.js';
import { getPublicLink } from './publicLinkStore.js';
import { STRINGS } from './strings.js';
import { INVALID_LINK_TEMPLATE, JOIN_SESSION_TEMPLATE, PUBLIC_FORM_TEMPLATE } from './templates.js';

async function buildPublicFormPage(context, { publicToken }, language) {
  const link = await getPublicLink(context, publicToken);
  const form = link && (await getFormSummary(context, link.formId));
  if (!link || link.isRevoked || form.isWithdrawn || !form.isPublic) {
    return null;
  }
  const instanceHost = getInstanceHost(context);
  return {
    title: localizeText(form.title, language),
    template: PUBLIC_FORM_TEMPLATE,
    data: {
      instanceHost,
      instanceName: (await getInstanceSettings(context)).name,
      appLink: buildAppLink({ type: 'publicForm', instanceHost, publicToken }),
    },
  };
}

// The page does not say whether the session exists: only the rate-limited join route does.
function buildJoinSessionPage(context, parameters, language) {
  const code = parameters.code.toUpperCase();
  if (!isSessionCode(code)) {
    return null;
  }
  const instanceHost = getInstanceHost(context);
  return {
    title: STRINGS[language].joinTitle,
    template: JOIN_SESSION_TEMPLATE,
    data: {
      instanceHost,
      code: formatSessionCode(code),
      appLink: buildAppLink({ type: 'session', instanceHost, code }),
    },
  };
}

function createPageHandler(context, buildPage) {
  return async function sendLinkPage(request, response) {
    const language = getPageLanguage(request);
    const strings = STRINGS[language];
    const page = (await buildPage(context, request.params, language)) ?? {
      status: 404,
      title: strings.invalidTitle,
      template: INVALID_LINK_TEMPLATE,
    };
    await sendPage(context, response, { ...page, language, data: { ...page.data, strings } });
  };
}

function createRouter(context) {
  return Router()
    .get('/public/:publicToken', createPageHandler(context, buildPublicFormPage))
    .get('/join/:code', createPageHandler(context, buildJoinSessionPage));
}

/** The pages that a link shows when it is opened outside the app. */
export const linkPageResource = { createRouter };
