import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { fileStore } from '../fileStore';
import { capturePhoto } from './capturePhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** A fake image file holds its properties as JSON. */
async function writeFakeImage(properties) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  await file.write(JSON.stringify(properties));
  return { uri: file.uri };
}

function createFakeCameraView(width = 3000, height = 4000) {
  return { takePictureAsync: () => writeFakeImage({ width, height }) };
}

/** Scales as the library documents for `maxWidth` and `maxHeight`. */
function createFakeContext(uri, { maxWidth = Infinity, maxHeight = Infinity }) {
  async function saveAsync(options) {
    const { width, height } = await new File(uri).json();
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    return writeFakeImage({ ...options, width: width * scale, height: height * scale });
  }
  return { renderAsync: async () => ({ saveAsync, release() {} }), release() {} };
}

beforeEach(() => {
  ImageManipulator.manipulate.mockImplementation(createFakeContext);
});
afterEach(() => Paths.cache.list().forEach((file) => file.delete()));

test.each([
  [3000, 4000, { width: 1536, height: 2048 }],
  [4000, 3000, { width: 2048, height: 1536 }],
  [800, 600, { width: 800, height: 600 }],
])('a capture of %i × %i is saved at %j', async (width, height, expected) => {
  const uri = await capturePhoto(createFakeCameraView(width, height));

  expect(await new File(uri).json()).toMatchObject(expected);
});

test('a photo is a JPEG of quality 0.8', async () => {
  const uri = await capturePhoto(createFakeCameraView());

  expect(await new File(uri).json()).toMatchObject({ format: 'jpeg', compress: 0.8 });
});

test('ten retakes leave no file', async () => {
  for (let index = 0; index < 10; index++) {
    await fileStore.deleteTemporaryFile(await capturePhoto(createFakeCameraView()));
  }

  expect(Paths.cache.list()).toEqual([]);
});

test('a failed resize leaves no file', async () => {
  ImageManipulator.manipulate.mockReturnValueOnce({
    renderAsync: () => Promise.reject(new Error('out of memory')),
    release() {},
  });

  await expect(capturePhoto(createFakeCameraView())).rejects.toThrow('out of memory');

  expect(Paths.cache.list()).toEqual([]);
});
