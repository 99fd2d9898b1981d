import { createReplicaSimulation } from '../../dev/testing/replicaSimulation.js';

const FIELDS = [
  { id: 'remarks', type: 'text' },
  { id: 'details', type: 'text', condition: { fieldId: 'remarks', op: 'filled' } },
  { id: 'internal', type: 'text', isSessionHostOnly: true },
  {
    id: 'keys',
    type: 'table',
    columns: [
      { id: 'name', type: 'text' },
      { id: 'count', type: 'number' },
    ],
  },
];

const buildRow = (id, sortIndex, cells = { name: id }) => ({ id, sortIndex, cells });

function startSession(initialValues) {
  const simulation = createReplicaSimulation(FIELDS);
  const host = simulation.addDevice('host', { initialValues });
  const guest = simulation.addDevice('guest-1');
  const syncDevices = () => simulation.syncDevices(host, guest);
  syncDevices();
  return { ...simulation, host, guest, syncDevices };
}

describe('sharing', () => {
  test('answers from before the session reach a guest', () => {
    const initialValues = { remarks: 'Scratch', keys: [buildRow('A', 0)] };

    expect(startSession(initialValues).guest.getValues()).toEqual(initialValues);
  });

  test('a host-only answer from before the session is not stored', () => {
    expect(startSession({ internal: 'Late payer' }).storedDocuments).toEqual([]);
  });

  test('an edit of a host-only field is not queued', () => {
    const { host } = startSession();

    host.edit('internal', 'Late payer');

    expect(host.replica.getOutbox()).toEqual([]);
  });

  test('a hidden answer is not stored', () => {
    expect(startSession({ details: 'Hidden' }).storedDocuments).toEqual([]);
  });

  test('a hidden answer is shared once a guest makes its field visible', () => {
    const { guest, syncDevices } = startSession({ details: 'Left door' });

    guest.edit('remarks', 'Scratch');
    syncDevices();

    expect(guest.getValues().details).toBe('Left door');
  });
});

describe('outbox', () => {
  test('keeps only the newest edit of a path', () => {
    const { guest } = startSession();

    guest.edit('remarks', 'S');
    guest.edit('remarks', 'Sc');

    expect(guest.replica.getOutbox()).toMatchObject([{ fieldPath: 'remarks', value: 'Sc' }]);
  });

  test('keeps an edit made while the previous one was in flight', () => {
    const { guest } = startSession();
    guest.edit('remarks', 'S');
    const editsInFlight = guest.replica.getOutbox();

    guest.edit('remarks', 'Sc');
    guest.replica.acknowledgeEdits(editsInFlight);

    expect(guest.replica.getOutbox()).toMatchObject([{ value: 'Sc' }]);
  });
});

describe('conflicts', () => {
  test('a stale edit that is stored last does not win', () => {
    const { host, guest, syncDevices } = startSession();
    guest.edit('remarks', 'Stale');
    host.edit('remarks', 'Newer');

    syncDevices();

    expect([host.getValues().remarks, guest.getValues().remarks]).toEqual(['Newer', 'Newer']);
  });

  test('replacing an answer that was seen is not a conflict', () => {
    const { host, guest, syncDevices } = startSession();
    guest.edit('remarks', 'First');
    syncDevices();

    host.edit('remarks', 'Second');
    syncDevices();

    expect(guest.overriddenEdits).toEqual([]);
  });

  test('a device with a slow clock can replace an answer that it has seen', () => {
    const simulation = createReplicaSimulation(FIELDS);
    const host = simulation.addDevice('host', { initialValues: { remarks: 'First' } });
    const guest = simulation.addDevice('guest-1', { clockErrorMs: -900 });
    simulation.syncDevices(host, guest);

    guest.edit('remarks', 'Second');
    simulation.syncDevices(host, guest);

    expect(host.getValues().remarks).toBe('Second');
  });
});

describe('tables', () => {
  test('regression 20: deleting row B keeps row A and the concurrent edit of row C', () => {
    const rows = [buildRow('A', 0), buildRow('B', 1), buildRow('C', 2)];
    const { host, guest, syncDevices } = startSession({ keys: rows });

    host.edit('keys.B', null);
    guest.edit('keys.C.name', 'Cellar');
    syncDevices();

    const expectedRows = [buildRow('A', 0), buildRow('C', 2, { name: 'Cellar' })];
    expect(host.getValues().keys).toEqual(expectedRows);
    expect(guest.getValues().keys).toEqual(expectedRows);
  });

  test('concurrent edits of two cells in a row both survive', () => {
    const { host, guest, syncDevices } = startSession({ keys: [buildRow('A', 0)] });

    host.edit('keys.A.name', 'Cellar');
    guest.edit('keys.A.count', 2);
    syncDevices();

    expect(host.getValues().keys[0].cells).toEqual({ name: 'Cellar', count: 2 });
  });

  test('an edit in a deleted row is reported and does not bring the row back', () => {
    const { host, guest, syncDevices } = startSession({ keys: [buildRow('A', 0)] });

    host.edit('keys.A', null);
    guest.edit('keys.A.count', 2);
    syncDevices();

    expect(guest.getValues().keys).toEqual([]);
    expect(guest.overriddenEdits).toMatchObject([{ fieldPath: 'keys.A.count', value: 2 }]);
  });

  test('a stale deletion is reported and does not remove newer work in the row', () => {
    const { host, guest, syncDevices } = startSession({ keys: [buildRow('A', 0)] });

    guest.edit('keys.A', null);
    host.edit('keys.A.count', 2);
    syncDevices();

    expect(host.getValues().keys).toEqual([buildRow('A', 0, { name: 'A', count: 2 })]);
    expect(guest.overriddenEdits).toMatchObject([{ fieldPath: 'keys.A', value: null }]);
  });

  test('the last editor of a table is the last editor of any of its cells', () => {
    const { host, guest, syncDevices } = startSession({ keys: [buildRow('A', 0)] });

    guest.edit('keys.A.count', 2);
    syncDevices();

    expect(host.replica.getLastEditorIds(['keys.A.name'])).toEqual({
      keys: 'guest-1',
      'keys.A': 'guest-1',
      'keys.A.name': 'host',
    });
  });
});
