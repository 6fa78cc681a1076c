import { Command } from 'commander';
import { createApp } from '../app';
import { serveUntilStopped, withStore } from '../lifetime';

export const serveCommand = new Command('serve')
  .description('run the API, sockets, background jobs and browser app')
  .action(() =>
    withStore(async (store, config) =>
      serveUntilStopped(await createApp({ config, store }), (url) =>
        console.error(`Freight Match is at ${url}/app/ and its API docs at ${url}/docs`),
      ),
    ),
  );
