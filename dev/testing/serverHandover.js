import { randomUUID } from 'node:crypto';
import { calculateContentHash } from '@constata/core';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { publishForm } from '../../functions/forms/formStore.js';
import { saveReferenceList } from '../../functions/lists/listStore.js';
import { seedForms, seedReferenceLists } from '../seed/forms/index.js';
import { createMediaClient } from './serverUploads.js';

export const HANDOVER = seedForms.find(form => form.id === 'flat-handover');

const PARALLEL_UPLOAD_COUNT = 4;
const SIGNATURE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="450" height="180">
  <path d="M30 130C70 20 110 30 80 120s70-70 80-20 30-40 45 0 40-30 55-5 50-70 45 10 70-30 110-25"
    fill="none" stroke="#121820" stroke-width="4" stroke-linecap="round"/></svg>`;

const conditionFields = HANDOVER.fields.filter(field => field.listId === 'condition');
const roomPhotoFields = HANDOVER.fields.filter(field => field.type === 'photo' && !field.condition);

const ANSWERS = {
  ...Object.fromEntries(conditionFields.map(field => [field.id, 'ok'])),
  address: {
    street: 'Seefeldstrasse',
    houseNumber: '41',
    postcode: '8008',
    city: 'Zürich',
    canton: 'ZH',
    lat: 47.3628,
    lon: 8.5489,
  },
  flat: '3.2',
  tenantName: 'Luca Rossi',
  handoverDate: '2027-01-08',
  handoverType: 'moveOut',
  'hall-walls': 'wear',
  'kitchen-worktop': 'defect',
  'kitchen-worktop-description': 'Brandfleck neben dem Herd, ca. 8 cm',
  meters: [{ id: 'a', cells: { meterType: 'coldWater', meterNumber: 'W-20417', reading: 1284.5 } }],
  keys: [
    { id: 'a', cells: { keyType: 'flat', keyCount: 3, keyNumber: 'KA 5512' } },
    { id: 'b', cells: { keyType: 'letterbox', keyCount: 2 } },
  ],
};

/** Publishes the seed's flat handover on `server` and returns it. */
export async function publishHandover({ context }) {
  await Promise.all(seedReferenceLists.map(list => saveReferenceList(context, list)));
  return publishForm(context, HANDOVER);
}

/**
 * Submits a signed handover with one defect as `member`, and returns its id. Its `photos`, each
 * `{ content, annotations? }`, are spread over the rooms; `answers` replaces default answers.
 */
export async function submitHandover(server, { member, form, photos = [], answers }) {
  const draftId = randomUUID();
  const values = { ...ANSWERS, ...answers };

  async function uploadImage(fieldType, content) {
    const { format, width, height } = await sharp(content).metadata();
    const upload = { draftId, fieldType, content, mime: `image/${format}` };
    const file = await createMediaClient(server, member).uploadFile(upload);
    return { id: randomUUID(), width, height, ...file };
  }

  await pLimit(PARALLEL_UPLOAD_COUNT).map(photos, async ({ content, annotations }, index) => {
    const photo = { ...(await uploadImage('photo', content)), annotations };
    const { id } = roomPhotoFields[index % roomPhotoFields.length];
    values[id] = [...(values[id] ?? []), photo];
  });

  const image = await uploadImage('signature', await sharp(Buffer.from(SIGNATURE_SVG)).toBuffer());
  const signerNamesByPath = {
    tenantSignature: values.tenantName,
    managerSignature: member.displayName,
  };
  for (const { id: path } of form.fields.filter(field => field.type === 'signature')) {
    const signerName = signerNamesByPath[path];
    const contentHash = calculateContentHash(form, values, path);
    const signedAt = new Date().toISOString();
    values[path] = [
      { ...image, signing: { signerId: member.id, signerName, signedAt, contentHash } },
    ];
  }

  const body = { formId: form.id, formVersion: form.version, values };
  await server.request.put(`/responses/${draftId}`).set(member.headers).send(body).expect(200);
  return draftId;
}
