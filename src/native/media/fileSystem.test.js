import { exists, mkdir, moveFile, read, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { createFileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/My App/Documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

const fileSystem = createFileSystem();

test.each(['file:///tmp/K%C3%BCche.mov', '/tmp/Küche.mov'])(
  'importFile moves %s by its path',
  async uri => {
    await fileSystem.importFile(uri, 'media/video');

    expect(moveFile).toHaveBeenLastCalledWith('/tmp/Küche.mov', '/My App/Documents/media/video');
  },
);

test('importFile excludes the directory from iCloud backup', async () => {
  await fileSystem.importFile('/tmp/photo.jpg', 'media/photo');

  expect(mkdir).toHaveBeenLastCalledWith('/My App/Documents/media', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('getUri returns a percent-encoded file URI', async () => {
  expect(await fileSystem.getUri('media/photo')).toBe('file:///My%20App/Documents/media/photo');
});

test('readBase64 passes the length before the offset', async () => {
  await fileSystem.readBase64('media/photo', { offset: 100, length: 8 });

  expect(read).toHaveBeenCalledWith('/My App/Documents/media/photo', 8, 100, 'base64');
});

test('deletePath skips a missing path, for which unlink would reject', async () => {
  exists.mockResolvedValue(false);

  await fileSystem.deletePath('media/photo');

  expect(unlink).not.toHaveBeenCalled();
});

test('listDirectory returns nothing for a missing directory', async () => {
  exists.mockResolvedValue(false);

  expect(await fileSystem.listDirectory('media')).toEqual([]);
});

test('listDirectory returns modification times in ms', async () => {
  exists.mockResolvedValue(true);
  readDir.mockResolvedValue([{ name: 'photo', mtime: new Date(5000) }]);

  expect(await fileSystem.listDirectory('media')).toEqual([{ name: 'photo', modifiedAtMs: 5000 }]);
});
