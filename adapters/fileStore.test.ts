import { File, Paths } from 'expo-file-system';

import { fileStore } from './fileStore';

// jest-expo backs expo-file-system with the library's in-memory file system.

const PATH = 'media/user-1/photo.jpg';
const BYTES = new Uint8Array([1, 2, 3]);

function readBytes(path) {
  return new File(fileStore.getUri(path)).bytes();
}

afterEach(() => fileStore.deleteDirectory('media'));

test('a write creates the missing parent directories', async () => {
  await fileStore.writeFile(PATH, BYTES);

  expect(await readBytes(PATH)).toEqual(BYTES);
});

test('a copied capture outlives its temporary file', async () => {
  const capture = new File(Paths.cache, 'capture.jpg');
  await capture.write(BYTES);

  await fileStore.copyTemporaryFile(capture.uri, PATH);
  await fileStore.deleteTemporaryFile(capture.uri);

  expect(await readBytes(PATH)).toEqual(BYTES);
});

test('deleting a missing file succeeds', async () => {
  await expect(fileStore.deleteFile(PATH)).resolves.toBeUndefined();
});

test('getFileInfo rejects for a missing file', async () => {
  await expect(fileStore.getFileInfo(PATH)).rejects.toThrow('does not exist');
});

test('the size of a directory includes its subdirectories', async () => {
  await fileStore.writeFile(PATH, BYTES);

  expect(await fileStore.getDirectorySizeBytes('media')).toBe(BYTES.length);
});

test('the size of a missing directory is 0', async () => {
  expect(await fileStore.getDirectorySizeBytes('media')).toBe(0);
});

test('an upload is a PUT in a foreground session', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200, body: '' });
  const url = 'https://example.com/photos/1';

  await fileStore.uploadFile(PATH, { url, headers: {}, onProgress: jest.fn() });

  expect(upload).toHaveBeenCalledWith(
    url,
    expect.objectContaining({ httpMethod: 'PUT', sessionType: 'foreground' }),
  );
});
