import { shrunkSize } from '@freight-match/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { uploadPart } from './upload-part';

export type PhotoOrigin = 'camera' | 'library';

const JPEG_QUALITY = 0.8;

/** The addresses of the pictures chosen: none when the user backs out, null without permission. */
export async function pickPhotos(origin: PhotoOrigin, most: number): Promise<string[] | null> {
  // The system's own library picker hands over only what was chosen, and needs no permission.
  if (origin === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    return null;
  const { assets } = await (origin === 'camera'
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
      }));
  return assets?.map(({ uri }) => uri) ?? [];
}

/** A picture of any size or format that the device can read, as the body of an upload. */
export async function shrunkUpload(uri: string): Promise<FormData> {
  const whole = await ImageManipulator.manipulate(uri).renderAsync();
  const shrunk = await ImageManipulator.manipulate(whole)
    .resize(shrunkSize(whole.width, whole.height))
    .renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  whole.release();
  shrunk.release();

  const form = new FormData();
  form.append('file', await uploadPart(saved.uri));
  return form;
}
