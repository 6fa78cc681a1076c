import { companyRoutes, passwordRoutes, profileRoutes, sessionRoutes } from '@freight-match/core';
import { randomUUID } from 'node:crypto';
import { admit } from '../accounts';
import { at } from '../market';
import { PASSWORD } from '../person';
import type { Cast, Chapter } from './cast';

async function newcomer({ as }: Cast) {
  const login = { email: `${randomUUID()}@example.com`, password: PASSWORD };
  const { token } = await as().call(sessionRoutes.signUp, { body: login });
  const { id } = await as(token).call(sessionRoutes.setUpRole, {
    body: { role: 'cargo', name: 'Elif Kaya', phone: '0536 222 33 44', taxOrIdNo: '10000000146' },
  });
  return { ...as(token), id, login };
}

async function mailedToken({ letters, pause }: Cast, email: string): Promise<string> {
  for (; ; await pause()) {
    const letter = letters.find(({ to }) => to === email);
    if (letter) return /[\w-]+$/.exec(letter.link)![0];
  }
}

export const signingIn: Chapter = async (cast) => {
  const { login } = await newcomer(cast);
  const again = cast.as((await cast.as().call(sessionRoutes.signIn, { body: login })).token);
  await again.call(sessionRoutes.me);
  await again.call(profileRoutes.update, {
    body: { name: 'Elif Şahin', companyName: 'Şahin Gıda' },
  });
  await again.call(sessionRoutes.signOut);
};

export const changingPassword: Chapter = async (cast) => {
  const { call, login } = await newcomer(cast);
  const [{ email }, newPassword] = [login, `${PASSWORD}!`];
  await call(passwordRoutes.change, { body: { currentPassword: PASSWORD, newPassword } });
  await cast.as().call(passwordRoutes.requestReset, { body: { email } });
  const token = await mailedToken(cast, email);
  await cast.as().call(passwordRoutes.reset, { body: { token, newPassword: PASSWORD } });
};

export const workingTogether: Chapter = async (cast) => {
  const [founder, colleague] = [await newcomer(cast), await newcomer(cast)];
  await admit(founder, colleague);
  await founder.call(companyRoutes.get);
  await founder.call(companyRoutes.removeMember, at(colleague));
  await admit(founder, colleague);
  await colleague.call(companyRoutes.leave);
  await founder.call(companyRoutes.invite);
  await founder.call(companyRoutes.revokeInvitation);
  await colleague.call(profileRoutes.requestDeletion);
};
