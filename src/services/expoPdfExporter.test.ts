import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';

import { expoPdfExporter } from './expoPdfExporter';

// expo-file-system runs on the in-memory native module that it ships for jest-expo.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { html: '<h1>Kitchen</h1>', fileName: 'Kitchen.pdf' };

function getSharedFiles() {
  return shareAsync.mock.calls.map(([uri]) => new File(uri));
}

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, `${randomUUID()}.pdf`);
    file.create();
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
  shareAsync.mockResolvedValue(undefined);
});

test('prints on US Letter with 48 pt margins and unscaled text', async () => {
  await expoPdfExporter.sharePdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: DOCUMENT.html,
    width: 612,
    height: 792,
    margins: { top: 48, right: 48, bottom: 48, left: 48 },
    textZoom: 100,
  });
});

test('declares the PDF type to the share sheet', async () => {
  await expoPdfExporter.sharePdf(DOCUMENT);

  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test.each(['Kitchen.pdf', '4 × 4 box.pdf', 'Baño & café.pdf', 'Hall [north].pdf'])(
  'shares the file as "%s"',
  async (fileName) => {
    await expoPdfExporter.sharePdf({ ...DOCUMENT, fileName });

    expect(getSharedFiles().map((file) => file.name)).toEqual([fileName]);
  },
);

test('keeps both files when the same name is exported twice', async () => {
  await expoPdfExporter.sharePdf({ ...DOCUMENT, html: 'first' });
  await expoPdfExporter.sharePdf({ ...DOCUMENT, html: 'second' });

  expect(getSharedFiles().map((file) => file.textSync())).toEqual(['first', 'second']);
});

test('rejects without sharing when printing fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('PDF write failed'));

  await expect(expoPdfExporter.sharePdf(DOCUMENT)).rejects.toThrow('PDF write failed');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('rejects without sharing when the printed file is missing', async () => {
  printToFileAsync.mockResolvedValue({ uri: new File(Paths.cache, 'missing.pdf').uri });

  await expect(expoPdfExporter.sharePdf(DOCUMENT)).rejects.toThrow('does not exist');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('rejects when the share sheet cannot open', async () => {
  shareAsync.mockRejectedValue(new Error('Share request in progress'));

  await expect(expoPdfExporter.sharePdf(DOCUMENT)).rejects.toThrow('Share request in progress');
});
