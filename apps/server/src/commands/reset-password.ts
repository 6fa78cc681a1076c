import { email } from '@freight-match/core';
import { Command } from 'commander';
import { randomBytes } from 'node:crypto';
import { createApp } from '../app';
import { OperatorError } from '../config';
import { withStore } from '../lifetime';
import { accountIdOf, hashPassword, setPassword } from '../modules/accounts';

export const resetPasswordCommand = new Command('reset-password')
  .description('give an account a new random password, and sign it out everywhere')
  .argument('<email>', 'the email of the account')
  .action((given: string) =>
    withStore(async (store, config) => {
      const address = email.safeParse(given).data;
      const accountId = address && (await accountIdOf(store.db, address));
      if (!accountId) throw new OperatorError(`No account has the email ${given}.`);

      const password = randomBytes(8).toString('hex');
      const passwordHash = await hashPassword(password);
      // Through the app's sessions, so that running servers drop the old tokens too.
      const app = await createApp({ config, store });
      const { sessions, transact } = app.services;
      await transact((tx) => setPassword(tx, sessions, accountId, passwordHash)).finally(app.close);
      console.log(`The new password of ${address} is ${password}`);
    }),
  );
