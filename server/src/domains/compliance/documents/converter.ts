// A process of its own, so that a hostile picture can neither hold up nor crash the server. It reads one file on
// standard input, and sends its parent a `Conversion`.
import { buffer } from 'node:stream/consumers';
import sharp, { type Sharp } from 'sharp';

export type Conversion = { pages: string[] } | { problem: 'unreadable' | 'too_large' };

const MAX_PAGES = 50;
// The largest photo that a phone takes by default has 50 million.
const MAX_PIXELS = 64_000_000;
const SHOWN_EDGE = 2560;

interface SourcePage {
  width: number;
  height: number;
  open(): Promise<Sharp>;
}

async function heicPages(bytes: Buffer): Promise<SourcePage[]> {
  const { default: heic } = await import('heic-decode');
  return (await heic.all({ buffer: bytes })).map(({ width, height, decode }) => ({
    width,
    height,
    open: async () => sharp((await decode()).data, { raw: { width, height, channels: 4 } }),
  }));
}

async function scanPages(bytes: Buffer): Promise<SourcePage[]> {
  const pageAt = (page: number): Sharp =>
    sharp(bytes, { page, autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { pages = 1 } = await pageAt(0).metadata();
  return Promise.all(
    Array.from({ length: Math.min(pages, MAX_PAGES + 1) }, async (_, page) => ({
      ...(await pageAt(page).metadata()),
      open: async () => pageAt(page),
    })),
  );
}

async function convert(format: string | undefined, bytes: Buffer): Promise<Conversion> {
  const sources = await (format === 'HEIC' ? heicPages(bytes) : scanPages(bytes));
  if (sources.length > MAX_PAGES || sources.some(({ width, height }) => width * height > MAX_PIXELS))
    return { problem: 'too_large' };

  const pages = [];
  for (const source of sources) {
    const jpeg = await (
      await source.open()
    )
      .resize(SHOWN_EDGE, SHOWN_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
    pages.push(jpeg.toString('base64'));
  }
  return { pages };
}

// sharp goes by the bytes, not by the type that they claim, and would draw SVG too.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadTiffBuffer', 'VipsForeignLoadWebpBuffer'] });

const conversion = await convert(process.argv[2], await buffer(process.stdin)).catch((): Conversion => ({
  problem: 'unreadable',
}));
process.send?.(conversion);
