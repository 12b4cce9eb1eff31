import { randomUUID } from 'node:crypto';

import { ApiClient } from './ApiClient';
import { baseTest } from './baseFixtures';
import { createSite, type Site } from './site';
import accounts from '../../dev/accounts.json';

export { expect } from '@playwright/test';

export const ADMIN_ACCOUNT = accounts.find(({ role }) => role === 'admin');

interface Fixtures {
  /** The only active user of a server without projects. */
  admin: ApiClient;
  site: Site;
  createUser: (role: string, projectIds: string[]) => Promise<ApiClient>;
  manager: ApiClient;
  technician: ApiClient;
}

export const test = baseTest.extend<Fixtures, { firstAdmin: ApiClient }>({
  firstAdmin: [
    async ({ backend }, provide) => {
      backend.runCommand(
        ['create-admin', '--email', ADMIN_ACCOUNT.email, '--name', 'Admin', '--password-stdin'],
        ADMIN_ACCOUNT.password,
      );
      await provide(await ApiClient.signIn(backend.url, ADMIN_ACCOUNT));
    },
    { scope: 'worker' },
  ],
  admin: async ({ backend, firstAdmin }, provide) => {
    for (const { id, name } of await firstAdmin.listItems('/projects')) {
      await firstAdmin.delete(`/projects/${id}?name=${encodeURIComponent(name)}`);
    }
    await backend.executeSql(
      `UPDATE staff SET active = false, name = 'Former user' WHERE user_id <> '${firstAdmin.profile.userId}'`,
    );
    await provide(await ApiClient.signIn(backend.url, ADMIN_ACCOUNT));
  },
  site: async ({ admin }, provide) => provide(await createSite(admin)),
  createUser: async ({ admin, backend }, provide) => {
    await provide(async (role, projectIds) => {
      const email = `${role}-${randomUUID().slice(0, 8)}@example.com`;
      await admin.post('/staff', { email, name: `Site ${role}`, role, projectIds });
      await backend.executeSql(
        `UPDATE users SET password_hash = (SELECT password_hash FROM users WHERE email = '${ADMIN_ACCOUNT.email}') WHERE email = '${email}'`,
      );
      return ApiClient.signIn(backend.url, { email, password: ADMIN_ACCOUNT.password });
    });
  },
  manager: async ({ createUser, site }, provide) =>
    provide(await createUser('manager', [site.project.id])),
  technician: async ({ createUser, site }, provide) =>
    provide(await createUser('technician', [site.project.id])),
});
