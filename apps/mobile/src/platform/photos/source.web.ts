import { photoRoutes } from '@freight-match/core';
import { client } from '../../api/client';
import type { PhotoSource } from './source';

// An <img> cannot send the bearer token, so the bytes are fetched and shown from memory.
export async function openPhoto(id: string): Promise<PhotoSource> {
  const uri = URL.createObjectURL(await client.call(photoRoutes.get, { params: { id } }));
  return { source: { uri }, release: () => URL.revokeObjectURL(uri) };
}
