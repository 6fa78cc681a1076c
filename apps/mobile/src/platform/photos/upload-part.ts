import { File } from 'expo-file-system';

// Expo's fetch refuses React Native's `{ uri }` parts, and reads a File's bytes instead.
export const uploadPart = (uri: string): Promise<Blob> => Promise.resolve(new File(uri));
