import fc from 'fast-check';
import {
  buildPhoto,
  buildUploadedSignature,
  REMOTE_KEY,
} from '../../dev/testing/liveAttachments.js';
import { createReplicaSimulation } from '../../dev/testing/replicaSimulation.js';
import { getVisibleValues } from '../forms/index.js';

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
  buildEditArbitrary(['signature.a'], fc.constantFrom(...EDITOR_IDS).map(buildUploadedSignature)),
);
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(EDITOR_IDS.length - 1),
  edit: editArbitrary,
  isOutboxSent: fc.boolean(),
  // Any stored versions, in any order, with repetitions.
  receivedIndexes: fc.array(fc.nat(), { maxLength: 4 }),
});
const clockErrorsArbitrary = fc.tuple(...EDITOR_IDS.map(() => fc.integer({ min: -20, max: 20 })));

test('any order, duplication and delay of edits converges', () => {
  const property = fc.property(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    clockErrorsArbitrary,
    (steps, clockErrorsMs) => {
      const { form, storedDocuments, addDevice, syncDevices } = createReplicaSimulation(FIELDS);
      const devices = EDITOR_IDS.map((editorId, index) =>
        addDevice(editorId, {
          initialValues: editorId === 'host' ? HOST_VALUES : {},
          clockErrorMs: clockErrorsMs[index],
        }),
      );
      devices[0].sendOutbox();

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
      const lateDevice = addDevice('guest-3');
      syncDevices(...devices, lateDevice);

      const expectedValues = getVisibleValues(form, lateDevice.getValues());
      for (const device of devices) {
        expect(getVisibleValues(form, device.getValues())).toEqual(expectedValues);
      }
    },
  );

  fc.assert(property, { seed: 3, numRuns: 500 });
});
