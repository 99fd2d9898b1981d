import fc from 'fast-check';
import {
  buildPhoto,
  buildUploadedSignature,
  REMOTE_KEY,
} from '../../dev/testing/liveAttachments.js';
import { createReplicaSimulation } from '../../dev/testing/replicaSimulation.js';
import { getValueAtPath, getVisibleValues } from '../forms/index.js';

const EDITOR_IDS = ['host', 'guest-1', 'guest-2'];
const FIELDS = [
  { id: 'remarks', type: 'text' },
  { id: 'details', type: 'text', condition: { fieldId: 'remarks', op: 'eq', value: 'x' } },
  { id: 'photos', type: 'photo' },
  { id: 'signature', type: 'signature' },
  {
    id: 'keys',
    type: 'table',
    columns: [
      { id: 'name', type: 'text' },
      { id: 'photos', type: 'photo' },
      { id: 'signature', type: 'signature' },
    ],
  },
];
const HOST_VALUES = { details: 'hidden', keys: [{ id: 'A', sortIndex: 0, cells: { name: 'A' } }] };

function buildEditArbitrary(fieldPaths, valueArbitrary) {
  return fc.tuple(fc.constantFrom(...fieldPaths), fc.option(valueArbitrary, { freq: 3 }));
}

const textArbitrary = fc.constantFrom('x', 'y', 'z');
const editArbitrary = fc.oneof(
  buildEditArbitrary(['remarks', 'details', 'keys.A.name', 'keys.B.name'], textArbitrary),
  buildEditArbitrary(
    ['keys.A', 'keys.B'],
    fc.nat(2).map(sortIndex => ({ sortIndex })),
  ),
  buildEditArbitrary(
    ['photos.a', 'photos.b', 'keys.A.photos.a'],
    textArbitrary.map(caption => buildPhoto({ caption, remoteKey: REMOTE_KEY })),
  ),
  buildEditArbitrary(
    ['signature.a', 'keys.A.signature.a', 'keys.B.signature.a', 'keys.B.signature.b'],
    fc.constantFrom(...EDITOR_IDS).map(buildUploadedSignature),
  ),
);
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(EDITOR_IDS.length - 1),
  edit: editArbitrary,
  isOutboxSent: fc.boolean(),
  // Any stored versions, in any order, with repetitions.
  receivedIndexes: fc.array(fc.nat(), { maxLength: 4 }),
});
const clockErrorsArbitrary = fc.tuple(...EDITOR_IDS.map(() => fc.integer({ min: -20, max: 20 })));
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

function startSession(clockErrorsMs) {
  const simulation = createReplicaSimulation(FIELDS);
  const devices = EDITOR_IDS.map((editorId, index) =>
    simulation.addDevice(editorId, {
      initialValues: editorId === 'host' ? HOST_VALUES : {},
      clockErrorMs: clockErrorsMs[index],
    }),
  );
  devices[0].sendOutbox();
  return { ...simulation, devices };
}

/** Returns the visible values of each device after `steps`, and last those of a late joiner. */
function runSteps({ form, devices, storedDocuments, addDevice, syncDevices }, steps) {
  for (const { deviceIndex, edit, isOutboxSent, receivedIndexes } of steps) {
    const device = devices[deviceIndex];
    device.edit(...edit);
    if (isOutboxSent) {
      device.sendOutbox();
    }
    device.receiveDocuments(
      receivedIndexes.map(index => storedDocuments[index % storedDocuments.length]),
    );
  }
  const allDevices = [...devices, addDevice('guest-3')];
  syncDevices(...allDevices);
  return allDevices.map(device => getVisibleValues(form, device.getValues()));
}

test('any order, duplication and delay of edits converges', () => {
  const property = fc.property(stepsArbitrary, clockErrorsArbitrary, (steps, clockErrorsMs) => {
    const valuesOfDevices = runSteps(startSession(clockErrorsMs), steps);

    for (const values of valuesOfDevices) {
      expect(values).toEqual(valuesOfDevices.at(-1));
    }
  });

  fc.assert(property, { seed: 3, numRuns: 500 });
});

test("no sequence of guests' edits removes the host's signature from a row", () => {
  const signaturePath = 'keys.A.signature.host';
  const isHostDeletion = ({ deviceIndex, edit: [fieldPath, value] }) =>
    deviceIndex === 0 && fieldPath === 'keys.A' && value === null;
  const property = fc.property(stepsArbitrary, clockErrorsArbitrary, (steps, clockErrorsMs) => {
    const session = startSession(clockErrorsMs);
    session.devices[0].edit(signaturePath, buildUploadedSignature('host'));
    const otherSteps = steps.filter(step => !isHostDeletion(step));

    for (const values of runSteps(session, otherSteps)) {
      expect(getValueAtPath(session.form, values, signaturePath)).not.toBeNull();
    }
  });

  fc.assert(property, { seed: 3, numRuns: 200 });
});
