import { getDocumentAsync } from 'expo-document-picker';
import { uploadPart } from '../photos/upload-part';

export interface PickedFile {
  name: string;
  /** Zero where the device does not say. */
  sizeBytes: number;
  /** The body of an upload. It can be sent more than once. */
  upload: FormData;
}

/** Null when the user backs out. */
export async function pickFile(mediaTypes: string[]): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ type: mediaTypes })).assets ?? [];
  if (!asset) return null;
  const upload = new FormData();
  upload.append('file', await uploadPart(asset.uri));
  return { name: asset.name, sizeBytes: asset.size ?? 0, upload };
}
