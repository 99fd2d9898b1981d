import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { keepScreenOn } from './keepScreenOn';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('the screen stays on until its last task releases it', () => {
  const releaseFirst = keepScreenOn('recording');
  const releaseSecond = keepScreenOn('transcoding');

  releaseFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
