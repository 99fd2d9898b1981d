import { test as baseTest, expect } from '@playwright/test';
import { createEmulatorContext } from '../../dev/scripts/createEmulatorContext.js';
import { LOCAL_SETTINGS } from '../../dev/seed/seedInstance.js';
import { createUniqueId } from '../../dev/testing/createUniqueId.js';
import { addDefaultLabel } from '../../dev/testing/formBuilders.js';
import { publishForm } from '../../functions/forms/formStore.js';
import { updateInstanceSettings } from '../../functions/instance/instanceStore.js';
import { setPassword } from '../../functions/members/credentialStore.js';
import { createMember } from '../../functions/members/memberStore.js';
import { createGrant } from '../../functions/signIn/grants.js';
import { launchPhone } from './launchPhone.js';

export { expect };
export { captureScreenshot } from './captureScreenshot.js';

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern. */
export const test = baseTest.extend({
  /** The `launchPhone` options of the screenshot variant. */
  device: [{}, { option: true }],

  /** The `context` that the server's store functions take. */
  serverContext: [({}, provide) => provide(createEmulatorContext()), { scope: 'worker' }],

  /** A role that only this test's members have, and that its forms are visible to. */
  testRole: ({}, provide) => provide(createUniqueId('role')),

  /** `createMember({ displayName, roles, password })` creates a member with a unique address. */
  createMember: ({ serverContext, testRole }, provide) =>
    provide(async ({ displayName = 'Anna Keller', roles = ['inspector'], password } = {}) => {
      const email = `${createUniqueId('member')}@alpina.example`;
      const profile = { displayName, email, roles: [...roles, testRole] };
      const member = await createMember(serverContext, profile);
      if (password) {
        await setPassword(serverContext, member.id, password);
      }
      return { ...member, password };
    }),

  /** `publishForm({ title, fields, … })` publishes a form that no other test's member sees. */
  publishForm: ({ serverContext, testRole }, provide) =>
    provide(({ fields, ...properties }) =>
      publishForm(serverContext, {
        id: createUniqueId('form'),
        title: { en: 'Test form' },
        visibleToRoles: [testRole],
        ...properties,
        fields: fields.map(addDefaultLabel),
      }),
    ),

  /** `changeSettings(changes)` lasts until the test ends, which must be tagged `@exclusive`. */
  changeSettings: async ({ serverContext }, provide, testInfo) => {
    await provide(changes => {
      expect(testInfo.project.name, 'changeSettings needs the tag @exclusive').not.toBe('parallel');
      return updateInstanceSettings(serverContext, changes);
    });
    await updateInstanceSettings(serverContext, LOCAL_SETTINGS);
  },

  /** `openPhone(options)` launches a fresh install, signed in if `options.member` is given. */
  openPhone: async ({ browser, device, serverContext }, provide) => {
    const phones = [];
    await provide(async ({ member, ...options } = {}) => {
      const phone = await launchPhone(browser, { ...device, ...options });
      phones.push(phone);
      if (member) {
        await phone.signIn(await createGrant(serverContext, member, { hasSecondFactor: false }));
      }
      return phone;
    });
    await Promise.all(phones.map(phone => phone.context.close()));
    const uncaughtErrors = phones.flatMap(phone => phone.uncaughtErrors.map(error => error.stack));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
