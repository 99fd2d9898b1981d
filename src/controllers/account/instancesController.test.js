import { createTestServices } from '../../../dev/testing/createTestServices';

let app;

beforeEach(async () => {
  app = await createTestServices({ isSignedIn: false, settings: { name: 'Alpina AG' } });
});

const findInstance = (address = app.instance.host) => app.services.instances.findInstance(address);

test('findInstance accepts a pasted invitation link', async () => {
  const instance = await findInstance(` https://${app.instance.host}/api/set-password?token=x `);

  expect(instance).toMatchObject({ host: app.instance.host, name: 'Alpina AG' });
});

test('findInstance refuses an email address', async () => {
  await expect(findInstance('anna@example.ch')).rejects.toMatchObject({ code: 'invalidAddress' });
});

test.each([
  ['droppedRequest', 'instanceNotFound'],
  ['captivePortal', 'instanceNotFound'],
  ['unavailable', 'instanceUnavailable'],
  ['rateLimited', 'instanceUnavailable'],
])('findInstance reports the fault %s as %s', async (faultName, expectedCode) => {
  app.network.injectFault(faultName);

  await expect(findInstance()).rejects.toMatchObject({ code: expectedCode });
});

test('findInstance refuses a host that answers with other JSON', async () => {
  app.instance.addRoute('GET /instance', () => ({ name: 'Another product' }));

  await expect(findInstance()).rejects.toMatchObject({ code: 'instanceNotFound' });
});

test('findInstance reports a known host that does not answer as unavailable', async () => {
  await findInstance();
  app.network.injectFault('droppedRequest');

  await expect(findInstance()).rejects.toMatchObject({ code: 'instanceUnavailable' });
});

test('getInstance returns a known instance while offline', async () => {
  const instance = await findInstance();

  const { services } = await app.restart({ isOnline: false });

  expect(await services.instances.getInstance(instance.host)).toEqual(instance);
});
