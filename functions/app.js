import express from 'express';
import helmet from 'helmet';
import { createErrorHandler } from './http/errorHandler.js';
import { HttpError } from './http/HttpError.js';
import { RESOURCES } from './resources.js';

const MAX_BODY_SIZE = '4mb';

function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

function refuseUnknownRoute(request) {
  throw new HttpError(404, 'notFound', `No route for ${request.method} ${request.path}`);
}

export function createApp(context) {
  const router = express.Router();
  for (const resource of RESOURCES.filter(({ createRouter }) => createRouter)) {
    router.use(resource.createRouter(context, RESOURCES));
  }

  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(
    helmet({
      contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'" } },
      crossOriginOpenerPolicy: false,
    }),
    disableCaching,
    express.json({ limit: MAX_BODY_SIZE }),
    express.urlencoded(),
  );
  // The function's own host strips `/api` from the path; a mapped domain keeps it.
  app.use('/api', router);
  app.use(router, refuseUnknownRoute, createErrorHandler(context));
  return app;
}
