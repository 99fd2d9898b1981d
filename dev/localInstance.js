/** The instance that the emulators serve. Dev entry points map `WORKSPACE_HOST` to them. */
export const PROJECT_ID = 'demo-constata';
export const WORKSPACE_HOST = 'demo.constata.test';
export const LINK_BASE_URL = `https://${WORKSPACE_HOST}/api`;
export const API_FUNCTION_PATH = `/${PROJECT_ID}/europe-west6/api`;
export const PUBLIC_FORM_TOKEN = 'demo-damage-report';
export const PUBLIC_FORM_LINK = `${LINK_BASE_URL}/public/${PUBLIC_FORM_TOKEN}`;
