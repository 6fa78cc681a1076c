import * as ImagePicker from 'expo-image-picker';
import { pickPhotos, shrunkUpload } from './pick';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => new Blob()) }));
jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 3000,
    height: 4000,
    release: jest.fn(),
    saveAsync: () => ({ uri: 'file:///small.jpg' }),
  };
  const context = {
    renderAsync: () => image,
    resize: (size: object) => (mockResize(size), context),
  };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => context } };
});

const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;

beforeEach(() => jest.clearAllMocks());

it('does not open the camera when its permission is refused', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pickPhotos('camera', 5)).toBeNull();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

it('opens the library for as many as there is room for, without asking for the camera', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] });
  expect(await pickPhotos('library', 3)).toEqual(['file:///a.heic']);
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith({
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('tells backing out from a refusal', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhotos('camera', 1)).toEqual([]);
});

it('shrinks a 12-megapixel photo by its longer side', async () => {
  await shrunkUpload('file:///a.heic');
  expect(mockResize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
});
