import { createFakeCustomToken } from '../fakes/createFakeAuthServer.js';

export const TEST_MEMBER = {
  id: 'member-1',
  displayName: 'Anna Keller',
  email: 'anna.keller@example.ch',
  roles: ['inspector'],
};

/** Signs `member` in through the real account controller and returns the principal. */
export async function signInMember({ services, instance }, member = TEST_MEMBER) {
  instance.addRoute('POST /sign-in/demo', () => ({
    customToken: createFakeCustomToken(member.id),
    member,
  }));
  const foundInstance = await services.instances.findInstance(instance.host);
  await services.account.signInWithDemoAccount(foundInstance, member.id);
  return { type: 'member', instanceHost: instance.host, userId: member.id };
}
