import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { compressPhoto } from './compressPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/camera.heic';

/** Each save produces a file with the next size in `fileSizes`. */
function mockImage({ width = 1600, height = 1200, fileSizes = [500_000] }) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async ({ format, compress }) => {
      const file = new File(Paths.cache, `quality-${compress}.${format}`);
      file.write(new Uint8Array(fileSizes.shift()));
      return { uri: file.uri };
    },
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { image, context };
}

it.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])('limits the long edge of a %i by %i photo', async (width, height, expectedSize) => {
  const { context } = mockImage({ width, height });

  await compressPhoto(SOURCE_URI);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small photo', async () => {
  const { context } = mockImage({ width: 800, height: 600 });

  await compressPhoto(SOURCE_URI);

  expect(context.resize).not.toHaveBeenCalled();
});

it('lowers the JPEG quality until the file is under 2 MB', async () => {
  mockImage({ fileSizes: [2_600_000, 2_000_000, 1_400_000] });

  const photo = await compressPhoto(SOURCE_URI);

  expect(photo).toMatchObject({
    uri: expect.stringContaining('quality-0.4.jpeg'),
    sizeBytes: 1_400_000,
  });
});

it('rejects and releases the bitmap when no quality is small enough', async () => {
  const { image, context } = mockImage({ fileSizes: Array(4).fill(2_000_000) });

  await expect(compressPhoto(SOURCE_URI)).rejects.toThrow('MAX_PHOTO_BYTES');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
