import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startMailbox } from '../../apps/server/test/accounts';
import { signUpAt } from '../../apps/server/test/person';
import { fromBuild, spawnServer } from '../../apps/server/test/process';
import { expect, expectAccessible, test } from '../harness';

test('a forgotten password is reset through the mailed link', async ({ page }) => {
  test.setTimeout(90_000);
  const mailbox = await startMailbox();
  const env = { DATA_DIR: await mkdtemp(join(tmpdir(), 'freight-reset-')), SMTP_URL: mailbox.url };
  const server = await spawnServer({ cli: fromBuild, env });
  const byId = (testId: string) => page.getByTestId(testId).filter({ visible: true });
  try {
    const { email } = await signUpAt(server.url, 'cargo');
    await page.goto(server.url);
    await byId('forgot-password').click();
    await byId('email').fill(email);
    await byId('submit').click();
    await expect(byId('reset-link-sent')).toContainText(email);
    await expect.poll(() => mailbox.letters).toHaveLength(1);

    await page.goto(mailbox.letters[0]!.link);
    await byId('new-password').fill('yepyeni-şifre');
    await expectAccessible(page);
    await byId('submit').click();
    await expect(byId('cargo-home')).toBeVisible();
  } finally {
    await Promise.all([server.stop(), mailbox.close()]);
    await rm(env.DATA_DIR, { recursive: true });
  }
});
