import {
  buildPhoto,
  buildUploadedSignature,
  LOCAL_PROPERTIES,
  REMOTE_KEY,
} from '../../dev/testing/liveAttachments.js';
import { createReplicaSimulation } from '../../dev/testing/replicaSimulation.js';

const UPLOADED_PHOTO = buildPhoto({ remoteKey: REMOTE_KEY });

function startSession() {
  const simulation = createReplicaSimulation([
    { id: 'photos', type: 'photo' },
    { id: 'signature', type: 'signature' },
  ]);
  const [host, guest, otherGuest] = ['host', 'guest-1', 'guest-2'].map(id =>
    simulation.addDevice(id),
  );
  const syncDevices = () => simulation.syncDevices(host, guest, otherGuest);
  return { host, guest, otherGuest, syncDevices };
}

function getSignerIds(device) {
  return (device.getValues().signature ?? []).map(({ signing }) => signing.signerId);
}

describe('attachments', () => {
  test('an attachment is not queued before its upload completes', () => {
    const { guest } = startSession();

    guest.edit('photos.a', buildPhoto());

    expect(guest.replica.getOutbox()).toEqual([]);
  });

  test('an uploaded attachment is queued without its local properties', () => {
    const { guest } = startSession();

    guest.edit('photos.a', { ...UPLOADED_PHOTO, ...LOCAL_PROPERTIES });

    expect(guest.replica.getOutbox()[0].value).toEqual(UPLOADED_PHOTO);
  });

  test('a change of local properties alone is not queued', () => {
    const { host, guest, syncDevices } = startSession();
    guest.edit('photos.a', UPLOADED_PHOTO);
    syncDevices();

    host.edit('photos.a', { ...UPLOADED_PHOTO, ...LOCAL_PROPERTIES });

    expect(host.replica.getOutbox()).toEqual([]);
  });

  test('a remote caption keeps the local properties of the capturing device', () => {
    const { host, guest, syncDevices } = startSession();
    guest.edit('photos.a', { ...UPLOADED_PHOTO, ...LOCAL_PROPERTIES });
    syncDevices();

    host.edit('photos.a', { ...UPLOADED_PHOTO, caption: 'Crack' });
    syncDevices();

    expect(guest.getValues().photos).toMatchObject([{ caption: 'Crack', ...LOCAL_PROPERTIES }]);
  });

  test('photos added concurrently all survive', () => {
    const { host, guest, syncDevices } = startSession();

    host.edit('photos.b', UPLOADED_PHOTO);
    guest.edit('photos.a', UPLOADED_PHOTO);
    syncDevices();

    expect(host.getValues().photos.map(photo => photo.id)).toEqual(['a', 'b']);
  });
});

describe('signatures', () => {
  test.each([
    ['delete', null],
    ['replace', buildUploadedSignature('guest-2')],
  ])("a guest cannot %s another person's signature", (_action, value) => {
    const { host, guest, otherGuest, syncDevices } = startSession();
    guest.edit('signature.a', buildUploadedSignature('guest-1'));
    syncDevices();

    otherGuest.edit('signature.a', value);
    syncDevices();

    expect([host, guest, otherGuest].map(getSignerIds)).toEqual(Array(3).fill(['guest-1']));
  });

  test("a guest cannot sign under another person's id", () => {
    const { host, guest, syncDevices } = startSession();

    guest.edit('signature.a', buildUploadedSignature('host'));
    syncDevices();

    expect(getSignerIds(host)).toEqual([]);
  });

  test.each(['guest', 'host'])("the %s can delete the guest's signature", deviceName => {
    const session = startSession();
    session.guest.edit('signature.a', buildUploadedSignature('guest-1'));
    session.syncDevices();

    session[deviceName].edit('signature.a', null);
    session.syncDevices();

    expect(getSignerIds(session.otherGuest)).toEqual([]);
  });
});
