import { MINUTE_MS } from '@freight-match/core';

export function saveFile(content: Blob, name: string): Promise<void> {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only after it has asked the user.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  return Promise.resolve();
}
