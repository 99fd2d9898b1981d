import {
  applyEdits,
  createLogicalClock,
  createReplica,
  decodeEditDocument,
  encodeEditDocument,
  getEditDocumentId,
} from '@constata/core';

/**
 * Returns a live session without a network: a test decides when each device stores its outbox and
 * which stored edits it receives. Every reading of the shared time advances it by 1 ms.
 */
export function createReplicaSimulation(fields) {
  const form = { id: 'form', version: 1, fields };
  const storedDocuments = [];
  let timeMs = 1000;

  function addDevice(editorId, { initialValues = {}, clockErrorMs = 0 } = {}) {
    const clock = createLogicalClock(() => ++timeMs + clockErrorMs);
    const replica = createReplica({ form, editorId, deviceId: 'phone', clock });
    const joinedAtMs = timeMs;
    let values = initialValues;

    function updateValues(fieldPaths) {
      values = applyEdits(form, values, replica.getDraftEdits(values, fieldPaths));
      replica.recordUnsharedValues(values, joinedAtMs);
    }

    const device = {
      replica,
      overriddenEdits: [],
      getValues: () => values,

      edit(fieldPath, value) {
        const previousValues = values;
        values = applyEdits(form, values, [{ fieldPath, value }]);
        replica.recordLocalChanges({ previousValues, values, fieldPaths: [fieldPath] });
        updateValues([fieldPath]);
      },

      sendOutbox() {
        const edits = replica.getOutbox();
        for (const edit of edits) {
          const id = getEditDocumentId(edit);
          storedDocuments.push({ id, ...encodeEditDocument(edit), storedAtMs: ++timeMs });
        }
        replica.acknowledgeEdits(edits);
      },

      receiveDocuments(documents = storedDocuments) {
        const edits = documents.map(document => decodeEditDocument(form, document)).filter(Boolean);
        const overriddenEdits = replica.receiveEdits(values, edits);
        replica.recordSignedRows(values, edits);
        device.overriddenEdits.push(...overriddenEdits);
        updateValues([...edits, ...overriddenEdits].map(edit => edit.fieldPath));
      },
    };
    updateValues([]);
    return device;
  }

  /** Exchanges edits between `devices` until every outbox is empty. */
  function syncDevices(...devices) {
    do {
      devices.forEach(device => device.sendOutbox());
      devices.forEach(device => device.receiveDocuments());
    } while (devices.some(device => device.replica.getOutbox().length > 0));
  }

  return { form, storedDocuments, addDevice, syncDevices };
}
