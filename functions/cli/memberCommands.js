import { getCredentials } from '../members/credentialStore.js';
import { createEnrolmentLink, createPasswordLink } from '../members/memberLinks.js';
import {
  createMember,
  findMemberByEmail,
  listMembers,
  setMemberDisabled,
  setMemberRoles,
} from '../members/memberStore.js';
import { LINK_LIFETIME_DAYS } from '../members/memberTokenStore.js';

const formatRoles = roles => roles.join(', ') || 'none';

function formatLink(member, link) {
  return `Send this link to ${member.email}. It works once, for ${LINK_LIFETIME_DAYS} days:\n${link}`;
}

function getMemberStatus(member, credentials) {
  if (member.isDisabled) {
    return 'disabled';
  }
  if (member.isDemoAccount) {
    return 'demo';
  }
  return credentials.passwordHash ? 'active' : 'invited';
}

async function describeMember(context, member) {
  const credentials = await getCredentials(context, member.id);
  return [
    member.email,
    member.displayName,
    getMemberStatus(member, credentials),
    `second factor: ${credentials.totpSecret ? 'yes' : 'no'}`,
    `roles: ${formatRoles(member.roles)}`,
  ].join('\t');
}

export function addMemberCommands(program, { getContext, print }) {
  async function getMember(email) {
    const member = await findMemberByEmail(getContext(), email);
    if (!member) {
      throw new Error(`No member has the email ${email}`);
    }
    return member;
  }

  const members = program.command('members').description('invite and manage members');

  members
    .command('invite <email>')
    .description('create a member and print the link on which they set a password')
    .requiredOption('--name <displayName>', 'name that other users see')
    .option('--roles <roles...>', 'roles, separated by spaces')
    .action(async (email, { name, roles }) => {
      const member = await createMember(getContext(), { email, displayName: name, roles });
      print(formatLink(member, await createPasswordLink(getContext(), member)));
    });

  members
    .command('list')
    .description('list members with their status, second factor and roles')
    .action(async () => {
      const allMembers = await listMembers(getContext());
      const lines = await Promise.all(
        allMembers.map(member => describeMember(getContext(), member)),
      );
      print(lines.join('\n') || 'No members.');
    });

  members
    .command('set-roles <email> [roles...]')
    .description("replace a member's roles")
    .action(async (email, roles) => {
      const member = await getMember(email);
      await setMemberRoles(getContext(), member.id, roles);
      print(`Roles of ${member.email}: ${formatRoles(roles)}`);
    });

  members
    .command('disable <email>')
    .description('sign a member out everywhere and refuse further sign-ins')
    .action(async email => {
      const member = await getMember(email);
      await setMemberDisabled(getContext(), member.id, true);
      print(`Disabled ${member.email}.`);
    });

  members
    .command('enable <email>')
    .description('let a disabled member sign in again')
    .action(async email => {
      const member = await getMember(email);
      await setMemberDisabled(getContext(), member.id, false);
      print(`Enabled ${member.email}.`);
    });

  members
    .command('reset-password <email>')
    .description('print a link on which the member sets a new password')
    .action(async email => {
      const member = await getMember(email);
      print(formatLink(member, await createPasswordLink(getContext(), member)));
    });

  members
    .command('reset-second-factor <email>')
    .description('print a link on which the member enrols a new authenticator app')
    .action(async email => {
      const member = await getMember(email);
      print(formatLink(member, await createEnrolmentLink(getContext(), member)));
    });
}
