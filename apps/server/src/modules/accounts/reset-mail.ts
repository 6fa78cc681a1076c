import { RESET_PASSWORD_PATH, SECOND_MS, type Language, type Text } from '@freight-match/core';
import { createTransport } from 'nodemailer';
import { Refusal } from '../../http';
import type { Services } from '../../services';
import { issueResetToken } from './password-changes';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

const subject: Text = {
  tr: 'Freight Match şifrenizi yenileyin',
  en: 'Reset your Freight Match password',
};

const letter = (link: string): Text => ({
  tr: `Yeni şifrenizi belirlemek için bu bağlantıyı bir saat içinde açın:\n\n${link}\n\nBunu siz istemediyseniz bir şey yapmanız gerekmez; şifreniz değişmedi.\n`,
  en: `Open this link within an hour to set a new password:\n\n${link}\n\nIf you did not ask for this, do nothing: your password has not changed.\n`,
});

const noMail = (): Refusal =>
  new Refusal(409, 'mail_not_set_up', {
    tr: 'Bu sunucu e-posta gönderemiyor. Şifrenizi sıfırlaması için sunucunun yöneticisine başvurun.',
    en: 'This server cannot send email. Ask its operator to reset your password.',
  });

export interface ResetMail {
  /** Returns at once, so that its timing does not tell whether the account exists. */
  send: (email: string, language: Language) => void;
  finishSending: () => Promise<unknown>;
}

export function createResetMail(services: Services): ResetMail {
  const { config, log, publicUrl } = services;
  const underWay = new Set<Promise<unknown>>();

  async function mail(url: string, to: string, language: Language): Promise<void> {
    const token = await issueResetToken(services, to);
    if (!token) return;
    await createTransport({
      url,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    }).sendMail({
      from: config.smtpFrom ?? `Freight Match <no-reply@${new URL(publicUrl()).hostname}>`,
      to,
      subject: subject[language],
      text: letter(`${publicUrl()}/app/${RESET_PASSWORD_PATH}/${token}`)[language],
    });
  }

  return {
    send(email, language) {
      if (!config.smtpUrl) throw noMail();
      const sending = mail(config.smtpUrl, email, language)
        // Only the code: a mail server's own words quote the address.
        .catch(({ code }: NodeJS.ErrnoException) =>
          log.error({ code }, 'A password reset mail was not sent'),
        )
        .finally(() => underWay.delete(sending));
      underWay.add(sending);
    },
    finishSending: () => Promise.all(underWay),
  };
}
