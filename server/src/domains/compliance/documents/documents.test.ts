import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { aDocument, later, startCasework } from '../../../../test/casework';
import { refusal } from '../../../../test/console';

const { ingest, signIn, officer, opened, reread } = await startCasework();

async function stored(content, contentType) {
  const { id } = await opened({ documents: [aDocument('file', content, contentType)] });
  return { id, path: `/compliance/${id}/documents/file` };
}
const converted = async (content, contentType) =>
  officer.read(`${(await stored(content, contentType)).path}/pages`);

const blank = (width, height, more) =>
  sharp({ create: { width, height, channels: 3, background: 'red', ...more } });

// Stored with red left of blue, and marked to be turned a quarter clockwise, as a phone held upright does.
const sideways = () =>
  blank(128, 64).extend({ right: 128, background: 'blue' }).withMetadata({ orientation: 6 });

test.each([
  ['image/heic', () => readFile(new URL('../../../../test/documents/sideways.heic', import.meta.url))],
  ['image/tiff', () => sideways().tiff().toBuffer()],
  ['image/webp', () => sideways().webp().toBuffer()],
])('an %s is drawn the right way up, and its own bytes are kept', async (contentType, make) => {
  const bytes = await make();
  const { path } = await stored(bytes, contentType);
  const { pages } = await officer.read(`${path}/pages`);
  const { data, info } = await sharp(Buffer.from(pages[0], 'base64'))
    .raw()
    .toBuffer({ resolveWithObject: true });

  expect(info).toMatchObject({ width: 64, height: 256 });
  const corners = [...data.subarray(0, 3), ...data.subarray(-3)].map((level) => Math.round(level / 255));
  expect(corners).toEqual([1, 0, 0, 0, 0, 1]);
  expect(await officer.get(path)).toMatchObject({ bytes, headers: { 'content-type': contentType } });
});

const tiffOf = (pages) =>
  blank(16, 16 * pages, { pageHeight: 16 })
    .tiff()
    .toBuffer();
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9" onload="alert(1)"/>';

test('every page of a scan is drawn', async () => {
  expect((await converted(await tiffOf(3), 'image/tiff')).pages).toHaveLength(3);
});

test.each([
  ['too many pages', 'image/tiff', () => tiffOf(51), 'too_large'],
  [
    'too many pixels',
    'image/tiff',
    () => blank(8100, 8100).tiff({ compression: 'deflate' }).toBuffer(),
    'too_large',
  ],
  ['another type inside', 'image/webp', () => SVG, 'unreadable'],
  ['nothing inside', 'image/heic', () => '', 'unreadable'],
])(
  'a picture with %s reaches the queue, and says why it is not drawn',
  async (_, contentType, make, problem) => {
    expect(await converted(await make(), contentType)).toEqual({ pages: [], problem });
  },
);

test.each(['text/html', 'image/svg+xml', 'application/xhtml+xml', 'not a type', null])(
  'a document of the type %s is named, and served as a download that nothing runs',
  async (contentType) => {
    const record = await stored(SVG, contentType);
    expect((await reread(record)).documents).toMatchObject([
      { contentType: contentType ?? 'application/octet-stream' },
    ]);
    expect(await officer.get(record.path)).toMatchObject({
      bytes: Buffer.from(SVG),
      headers: {
        'content-type': 'application/octet-stream',
        'content-disposition': 'attachment',
        'x-content-type-options': 'nosniff',
      },
    });
    expect(await officer.get(`${record.path}/pages`)).toMatchObject(refusal(422, 'invalid'));
  },
);

test.each([
  ['IMAGE/JPG', 'image/jpeg'],
  ['application/pdf; charset=binary', 'application/pdf'],
  ['image/heif', 'image/heic'],
])('the type %s is read as %s', async (sent, contentType) => {
  expect((await reread(await stored('x', sent))).documents).toMatchObject([{ contentType }]);
});

test('neither a missing name, a long one nor a data URL keeps a case out', async () => {
  const name = `${'scan '.repeat(50)}.pdf`;
  const documents = [
    { id: 'nameless', contentBase64: 'data:image/png;base64,eA==' },
    { ...aDocument('long', 'xy'), name },
  ];
  expect((await reread(await opened({ documents }))).documents).toMatchObject([
    { name: 'nameless', sizeBytes: 1 },
    { name, sizeBytes: 2 },
  ]);
});

test('opening a document is recorded on its case once, as its bytes or its pages', async () => {
  const { id, path } = await stored(await tiffOf(1), 'image/tiff');
  const views = async () => (await officer.read(`/audit?targetId=${id}`)).items;
  await reread({ id });
  expect(await views()).toEqual([]);

  for (const read of [`${path}/pages`, path]) {
    await officer.get(read);
    expect(await views()).toMatchObject([
      { action: 'document.view', targetType: 'case', adminId: officer.id, details: { name: 'file' } },
    ]);
  }
});

test('a case names the documents that were replaced since its reader opened them', async () => {
  const documents = (content) => [aDocument('read', content), aDocument('unread', content)];
  const record = await opened({ documents: documents('First') });
  const open = () => officer.get(`/compliance/${record.id}/documents/read`);
  const marked = async (reader) => (await reader.read(`/compliance/${record.id}`)).replacedUnopened;
  await open();
  await ingest('compliance-cases', later(record, { documents: documents('Second') }));
  expect([await marked(officer), await marked(await signIn())]).toEqual([['read'], []]);
  await open();
  expect(await marked(officer)).toEqual([]);
});
