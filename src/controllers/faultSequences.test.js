import { DAY_MS } from '@constata/core';
import fc from 'fast-check';
import { decodeFakeToken } from '../../dev/fakes/createFakeAuthServer';
import { NETWORK_FAULT_NAMES } from '../../dev/fakes/createFakeNetwork';
import { installFakeTimers } from '../../dev/testing/fakeClock';
import {
  MEMBER_IDS,
  startFaultSimulation,
  summarizeValues,
} from '../../dev/testing/faultSimulation';

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 30);
const SEED = Number(process.env.FAULT_SEED ?? 20270108);
const TIMEOUT_PER_RUN_MS = 10000;
// The longest request timeout, and the longest retry delay after it.
const RECOVERY_DURATION_MS = 250000;

const draftIndex = fc.constantFrom(0, 0, 0, 1);
const isActive = fc.constantFrom(false, false, true);

// Outages, a full disk and kills accompany any step, so that they often overlap.
function defineStep(name, weight, parameters) {
  const arbitrary = fc.record({
    name: fc.constant(name),
    durationMs: fc.constantFrom(0, 0, 600, 6000),
    isOffline: fc.boolean(),
    isGuestOffline: isActive,
    isDiskFull: isActive,
    writeCountUntilKill: fc.oneof({ weight: 5, arbitrary: fc.constant(null) }, fc.nat(5)),
    ...parameters,
  });
  return { weight, arbitrary };
}

const stepArbitrary = fc.oneof(
  defineStep('enterAnswer', 4, { draftIndex }),
  defineStep('enterRemovableAnswer', 2, { draftIndex }),
  defineStep('attachPhoto', 3, { draftIndex }),
  defineStep('submitDraft', 3, { draftIndex }),
  defineStep('cancelSubmission', 1, { draftIndex }),
  defineStep('enterGuestAnswer', 3),
  defineStep('leaveApp', 2),
  defineStep('injectNetworkFault', 3, {
    faultName: fc.constantFrom(...NETWORK_FAULT_NAMES),
    route: fc.constantFrom(undefined, 'PUT /responses/:id', 'PUT /media/:key/chunks/1'),
    count: fc.integer({ min: 1, max: 5 }),
  }),
  defineStep('expireTokens', 1),
  defineStep('changeClock', 1, { errorMs: fc.constantFrom(-DAY_MS, DAY_MS) }),
  defineStep('corruptEntry', 1, { entryIndex: fc.nat(30) }),
  defineStep('updateForm', 1),
  defineStep('switchAccount', 1, { memberId: fc.constantFrom(...MEMBER_IDS) }),
);

function expectOnlyOwnDraftsListed({ listDrafts, getPrincipal, recordsByDraftId }) {
  for (const draft of listDrafts()) {
    expect(recordsByDraftId.get(draft.id).userId).toBe(getPrincipal().userId);
  }
}

function expectDeliveredAsConfirmed({ instance, uploads, getDrafts }, { id, values }, record) {
  const senderIds = instance
    .getRequests(`PUT /responses/${id}`)
    .map(({ headers }) => decodeFakeToken(headers.authorization).sub);

  expect(summarizeValues(values)).toEqual(record.confirmedValues);
  expect((values.photos ?? []).filter(photo => !uploads.hasUpload(photo))).toEqual([]);
  expect([...new Set(senderIds)]).toEqual([record.userId]);
  if (!record.isCorrupted) {
    expect(getDrafts().getDraft(id)).toBeUndefined();
  }
}

// The instance stores one response per id, so a duplicate would have an id of no draft.
function expectNoDuplicateResponse({ instance, recordsByDraftId }) {
  expect(instance.getResponses().filter(({ id }) => !recordsByDraftId.has(id))).toEqual([]);
}

async function expectSavedValuesKept({ getDrafts }, draftId, { isQueued, savedValues }) {
  if (isQueued) {
    expect(getDrafts().getDraft(draftId)).toMatchObject({ failureCode: 'changedInSession' });
  }
  if (savedValues) {
    const values = summarizeValues((await getDrafts().openDraft(draftId)).getValues());
    expect(values.hostCount).toBeGreaterThanOrEqual(savedValues.hostCount);
    expect(values.guestCount).toBeGreaterThanOrEqual(savedValues.guestCount);
    const discardedAnswers = getDrafts().getDraft(draftId).versionChange?.discardedAnswers ?? [];
    const discardedCounts = discardedAnswers.map(({ text }) => Number(text));
    expect(Math.max(values.removableCount, ...discardedCounts)).toBeGreaterThanOrEqual(
      savedValues.removableCount,
    );
    expect(values.hashes).toEqual(expect.arrayContaining(savedValues.hashes));
  }
}

async function expectConvergence({ guest, getDrafts, recordsByDraftId }) {
  if (guest?.session.status === 'open' && !recordsByDraftId.get(guest.hostDraftId).isCorrupted) {
    const hostEditor = await getDrafts().openDraft(guest.hostDraftId);
    expect(summarizeValues(guest.editor.getValues())).toEqual(
      summarizeValues(hostEditor.getValues()),
    );
  }
}

async function expectWorkKept(simulation, memberId) {
  const entries = [...simulation.recordsByDraftId].filter(([, { userId }]) => userId === memberId);
  for (const [draftId, record] of entries) {
    const response = simulation.instance.getResponses().find(({ id }) => id === draftId);
    if (response) {
      expectDeliveredAsConfirmed(simulation, response, record);
    } else if (!record.isCorrupted) {
      await expectSavedValuesKept(simulation, draftId, record);
    }
  }
}

async function verifySteps(simulation, steps) {
  for (const step of steps) {
    await simulation.runStep(step);
    expectOnlyOwnDraftsListed(simulation);
  }

  await simulation.runStep({ name: 'clearNetworkFaults', durationMs: RECOVERY_DURATION_MS });
  // The session's host signs in last.
  for (const memberId of [...MEMBER_IDS].reverse()) {
    await simulation.runStep({ name: 'switchAccount', memberId, durationMs: 20000 });
    await expectWorkKept(simulation, memberId);
  }
  await expectConvergence(simulation);
  expectNoDuplicateResponse(simulation);
  expect(simulation.listUnexpectedErrors()).toEqual([]);
}

installFakeTimers();

test(
  'no order of faults loses saved work, alters a submission or mixes accounts',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
    const property = fc.asyncProperty(fc.boolean(), stepsArbitrary, async (hasGuest, steps) => {
      const simulation = await startFaultSimulation({ hasGuest });
      await verifySteps(simulation, steps).finally(simulation.stop);
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
