import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import '../../i18n';
import { PhotoField } from './PhotoField';
import { usePhotoUpload } from './use-photo-upload';

jest.mock('../../platform/photos/pick', () => ({ pickPhotos: () => Promise.resolve(null) }));
jest.mock('../../store', () => ({ useOnline: () => true, useAction: () => ({}) }));
jest.mock('@react-native-community/datetimepicker', () => ({}));

function Photos() {
  return <PhotoField urls={[]} upload={usePhotoUpload(5, jest.fn())} onRemove={jest.fn()} />;
}

it('lets the form go on after a refused permission, and leads to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  render(<Photos />);
  fireEvent.press(screen.getByTestId('photo-from-camera'));

  expect(await screen.findByText(/Fotoğrafsız devam edebilirsiniz/)).toBeTruthy();
  expect(screen.queryByTestId('photos-error')).toBeNull();
  expect(screen.getByTestId('photo-from-library')).toBeEnabled();
  fireEvent.press(screen.getByTestId('photos-settings'));
  expect(openSettings).toHaveBeenCalled();
});
