import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet, from which the user saves, prints or sends the file. */
export async function saveFile(content: Blob, name: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  // React Native's Blob has no arrayBuffer() of its own.
  file.write(new Uint8Array(await new Response(content).arrayBuffer()));
  await shareAsync(file.uri, { mimeType: content.type.split(';')[0], dialogTitle: name });
}
