import { buildUploadedSignature } from '../../dev/testing/liveAttachments.js';
import { createReplicaSimulation } from '../../dev/testing/replicaSimulation.js';

const COLUMNS = [
  { id: 'name', type: 'text' },
  { id: 'signature', type: 'signature' },
];
const SIGNATURE_PATH = 'keys.A.signature.a';
const HOST_SIGNATURE = buildUploadedSignature('host');
const SIGNED_ROW = {
  id: 'A',
  sortIndex: 0,
  cells: { name: 'Cellar', signature: [{ id: 'a', ...HOST_SIGNATURE }] },
};

/** The guest adds row A, so their deletion overwrites the only edit that holds its sortIndex. */
function startSession() {
  const simulation = createReplicaSimulation([{ id: 'keys', type: 'table', columns: COLUMNS }]);
  const [host, guest] = ['host', 'guest-1'].map(id => simulation.addDevice(id));
  const syncDevices = () => simulation.syncDevices(host, guest);
  guest.edit('keys.A', { sortIndex: 0 });
  guest.edit('keys.A.name', 'Cellar');
  syncDevices();
  return { ...simulation, host, guest, syncDevices };
}

const getRows = device => device.getValues().keys;

test("a guest cannot delete a row with another person's signature", () => {
  const { host, guest, syncDevices } = startSession();
  host.edit(SIGNATURE_PATH, HOST_SIGNATURE);
  syncDevices();

  guest.edit('keys.A', null);
  syncDevices();

  expect([host, guest].map(getRows)).toEqual([[SIGNED_ROW], [SIGNED_ROW]]);
});

test('the row returns to a guest who deleted it before receiving the signature', () => {
  const { host, guest, syncDevices } = startSession();

  host.edit(SIGNATURE_PATH, HOST_SIGNATURE);
  guest.edit('keys.A', null);
  syncDevices();

  expect(getRows(guest)).toEqual([SIGNED_ROW]);
  expect(guest.overriddenEdits).toMatchObject([{ fieldPath: 'keys.A', value: null }]);
});

test('a signature that is not yet uploaded keeps its row', () => {
  const { host, guest, syncDevices } = startSession();
  host.edit(SIGNATURE_PATH, { ...HOST_SIGNATURE, remoteKey: undefined });
  guest.edit('keys.A', null);
  syncDevices();

  host.edit(SIGNATURE_PATH, HOST_SIGNATURE);
  syncDevices();

  expect(getRows(guest)).toEqual([SIGNED_ROW]);
});

test('a late participant gets the signed row while the signer is offline', () => {
  const { host, guest, addDevice } = startSession();
  host.edit(SIGNATURE_PATH, HOST_SIGNATURE);
  host.sendOutbox();
  guest.edit('keys.A', null);
  guest.sendOutbox();

  const lateGuest = addDevice('guest-2');
  lateGuest.receiveDocuments();

  expect(getRows(lateGuest)).toMatchObject([{ cells: SIGNED_ROW.cells }]);
});

test('removing the signature does not put an ignored deletion into effect', () => {
  const { host, guest, syncDevices } = startSession();
  host.edit(SIGNATURE_PATH, HOST_SIGNATURE);
  syncDevices();
  guest.edit('keys.A', null);

  host.edit(SIGNATURE_PATH, null);
  syncDevices();

  expect(getRows(host)).toMatchObject([{ cells: { name: 'Cellar', signature: [] } }]);
});

test('a row stays deleted when its deletion arrives together with the removal of its signature', () => {
  const { host, guest, addDevice, syncDevices } = startSession();
  const signer = addDevice('guest-2');
  signer.receiveDocuments();
  signer.edit(SIGNATURE_PATH, buildUploadedSignature('guest-2'));
  signer.sendOutbox();
  host.receiveDocuments();
  signer.edit(SIGNATURE_PATH, null);
  signer.sendOutbox();
  guest.receiveDocuments();

  guest.edit('keys.A', null);
  syncDevices();

  expect([host, guest].map(getRows)).toEqual([[], []]);
});

test("a guest's ignored deletion does not restore a row that the host deleted", () => {
  const { host, guest, syncDevices } = startSession();
  host.edit(SIGNATURE_PATH, HOST_SIGNATURE);
  host.edit('keys.A', null);
  host.sendOutbox();

  guest.edit('keys.A', null);
  syncDevices();

  expect([host, guest].map(getRows)).toEqual([[], []]);
});

test.each(['guest', 'host'])("the %s can delete a row with the guest's signature", deviceName => {
  const session = startSession();
  session.guest.edit(SIGNATURE_PATH, buildUploadedSignature('guest-1'));
  session.syncDevices();

  session[deviceName].edit('keys.A', null);
  session.syncDevices();

  expect([session.host, session.guest].map(getRows)).toEqual([[], []]);
});
