import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether "ü" is one character or two.
const canonical = (password: string): string => password.normalize('NFC');

export const hashPassword = (password: string): Promise<string> => hash(canonical(password));

/** With no stored hash it fails as slowly, so that timing does not tell which emails exist. */
export async function passwordMatches(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, canonical(password));
  await hashPassword(password);
  return false;
}
