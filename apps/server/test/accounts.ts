import { companyRoutes } from '@freight-match/core';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import type { Visitor } from './person';

type Caller = Pick<Visitor, 'call'>;

export const codeOf = async (founder: Caller): Promise<string> =>
  (await founder.call(companyRoutes.invite)).invitation!.code;

export async function admit<P extends Caller>(founder: Caller, colleague: P): Promise<P> {
  await colleague.call(companyRoutes.join, { body: { code: await codeOf(founder) } });
  return colleague;
}

/** A real SMTP server on a free port. It keeps the reset link of each letter that it is given. */
export async function startMailbox() {
  const letters: { to: string; link: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      void text(stream).then((raw) => {
        const body = raw.slice(raw.indexOf('\r\n\r\n'));
        const plain = /Encoding: base64/.test(raw)
          ? Buffer.from(body, 'base64').toString()
          : body.replaceAll('=\r\n', '');
        letters.push({ to: envelope.rcptTo[0]!.address, link: /https?:\S+/.exec(plain)![0] });
        done();
      });
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    letters,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
