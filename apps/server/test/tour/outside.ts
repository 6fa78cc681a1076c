import { startMailbox } from '../accounts';
import { startMinistry } from '../ministry';

/** The ministry and the mail server that a real process needs for the tour, with their settings. */
export async function startOutside() {
  const [ministry, mailbox] = [await startMinistry(), await startMailbox()];
  return {
    standIn: ministry.standIn,
    letters: mailbox.letters,
    env: { ...ministry.env, SMTP_URL: mailbox.url },
    close: () => Promise.all([ministry.close(), mailbox.close()]),
  };
}
