import { copyFile, unlink } from '@dr.pogodin/react-native-fs';
import { waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';
import { createSharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

const logger = { logError: jest.fn() };

function shareReport(fileName) {
  const file = { uri: 'file:///my%20documents/1.pdf', mime: 'application/pdf', fileName };
  return createSharing(logger).shareFile(file);
}

beforeEach(() => jest.clearAllMocks());

test('shareFile shares a copy in the cache that is named fileName', async () => {
  await shareReport('État des lieux.pdf');

  expect(copyFile).toHaveBeenCalledWith('/my documents/1.pdf', '/cache/shared/État des lieux.pdf');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/%C3%89tat%20des%20lieux.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('shareFile keeps a fileName with path separators inside the shared directory', async () => {
  await shareReport('../Flat 3/4.pdf');

  expect(copyFile).toHaveBeenCalledWith(expect.anything(), '/cache/shared/..-Flat 3-4.pdf');
});

test('createSharing deletes the copy that an earlier launch shared', async () => {
  createSharing(logger);

  await waitFor(() => expect(unlink).toHaveBeenCalledWith('/cache/shared'));
});
