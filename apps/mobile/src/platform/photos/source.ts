import { photoUrlOf } from '@freight-match/core';
import type { ImageURISource } from 'react-native';
import { serverUrl } from '../../api/address';
import { tokenStore } from '../token-store';

export interface PhotoSource {
  source: ImageURISource;
  release?: () => void;
}

export async function openPhoto(id: string): Promise<PhotoSource> {
  const headers = { Authorization: `Bearer ${await tokenStore.read()}` };
  return { source: { uri: serverUrl + photoUrlOf(id), headers } };
}
