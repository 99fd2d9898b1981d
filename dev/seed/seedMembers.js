import { setPassword } from '../../functions/members/credentialStore.js';
import { createMember, findMember } from '../../functions/members/memberStore.js';
import { DEMO_ACCOUNTS, TEST_LOGIN } from './demoAccounts.js';

export async function createMemberWithPassword(context, { password, ...profile }) {
  const member = await createMember(context, profile);
  await setPassword(context, member.id, password);
  return member;
}

export async function seedMembers(context) {
  for (const account of DEMO_ACCOUNTS) {
    if (!(await findMember(context, account.id))) {
      await createMember(context, { ...account, isDemoAccount: true });
    }
  }
}

/** For the emulators only: the password is public. */
export async function seedTestLogins(context) {
  if (!(await findMember(context, TEST_LOGIN.id))) {
    await createMemberWithPassword(context, TEST_LOGIN);
  }
}
