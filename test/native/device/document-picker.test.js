import { pickDocument } from '../../../device/document-picker';
import { expoModules } from '../../support/native/expo-modules';
import { describePlatform } from '../../support/native/platforms';

const CACHE_URI = 'file:///app/cache/DocumentPicker/1.csv';
const PROVIDER_URI = 'content://com.example.files/document/1';
const { getDocumentAsync } = expoModules.ExpoDocumentPicker;

function mockPickedDocument(asset) {
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => ({
    canceled: false,
    assets: [{ uri: copyToCacheDirectory ? CACHE_URI : PROVIDER_URI, ...asset }],
  }));
}

test('offers files of every type', async () => {
  mockPickedDocument();
  await pickDocument();
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: ['*/*'] }));
});

test('resolves to the name and size of the file', async () => {
  mockPickedDocument({ name: 'puzzles.csv', size: 120 });
  expect(await pickDocument()).toMatchObject({ name: 'puzzles.csv', size: 120 });
});

test('size is null if the provider omits it', async () => {
  mockPickedDocument({ name: 'puzzles.csv' });
  expect((await pickDocument()).size).toBeNull();
});

test('resolves to null if the user cancels', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickDocument()).toBeNull();
});

describePlatform('ios', () => {
  test('returns a cache copy that the caller owns', async () => {
    mockPickedDocument();
    expect(await pickDocument()).toMatchObject({ uri: CACHE_URI, isCacheCopy: true });
  });
});

describePlatform('android', () => {
  test('returns the original document, which the caller does not own', async () => {
    mockPickedDocument();
    expect(await pickDocument()).toMatchObject({ uri: PROVIDER_URI, isCacheCopy: false });
  });
});
