import { sessionRoutes } from '@freight-match/core';
import { expect, onTestFinished, test } from 'vitest';
import { signUpAt, temporaryFolder, visit } from '../../test';
import { runFreight, spawnServer } from '../../test/process';

test('the operator gives an account a new password, which ends its tokens', async () => {
  const launch = { env: { DATA_DIR: temporaryFolder() } };
  let server = await spawnServer(launch);
  onTestFinished(async () => void (await server.stop()));
  const { email, token, user } = await signUpAt(server.url, 'cargo');
  await server.stop();

  await expect(runFreight(['reset-password', 'nobody@example.com'], launch)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has the email nobody@example.com.'),
  });
  const { stdout } = await runFreight(['reset-password', email.toUpperCase()], launch);
  const password = / is (\w+)$/m.exec(stdout)![1]!;

  server = await spawnServer(launch);
  expect(await visit(server.url, token).refused(sessionRoutes.me)).toMatchObject({ status: 401 });
  expect(
    await visit(server.url).call(sessionRoutes.signIn, { body: { email, password } }),
  ).toMatchObject({ user });
}, 120_000);
