// Held as text, so that it travels inside the server's bundle.

export const VIEWER_HTML = /* html */ `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Document</title>
    <link rel="stylesheet" href="viewer.css" />
    <script type="module" src="viewer.js"></script>
  </head>
  <body>
    <main></main>
  </body>
</html>`;

export const VIEWER_CSS = /* css */ `
body { margin: 0; }
main { display: grid; grid-template-columns: 100%; gap: 12px; max-width: 900px; margin: auto; padding: 12px; }
main > * { width: 100%; border-radius: 4px; background: white; box-shadow: 0 1px 4px rgb(15 23 42 / 25%); }
div { overflow: hidden; }
canvas { display: block; width: 100%; }`;

export const VIEWER_SCRIPT = /* js */ `
// Room to zoom in, within what a phone allows a canvas.
const OVERSAMPLING = 2;
const MAX_PAGE_PIXELS = 5_000_000;

const main = document.querySelector('main');
const phone = window.ReactNativeWebView;
const tell = (message) => (phone ? phone.postMessage(message) : parent.postMessage(message, '*'));
const report = (error) => tell(error.name === 'PasswordException' ? 'locked' : 'unreadable');

async function showImage({ name, contentType }, bytes) {
  const image = new Image();
  image.alt = name;
  image.src = URL.createObjectURL(new Blob([bytes], { type: contentType }));
  await image.decode();
  main.append(image);
}

async function draw(page, sheet) {
  const { width, height } = page.getViewport({ scale: 1 });
  const sharp = (sheet.clientWidth * devicePixelRatio * OVERSAMPLING) / width;
  const viewport = page.getViewport({ scale: Math.min(sharp, Math.sqrt(MAX_PAGE_PIXELS / (width * height))) });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  sheet.replaceChildren(canvas);
  await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
  // Lets the browser paint before the next page takes the thread.
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  // Inside a canvas, text is seen only by screen readers.
  const { items } = await page.getTextContent();
  canvas.textContent = items.map((item) => item.str).join(' ');
}

async function showPdf(bytes) {
  // A sandboxed page may start no worker, so the worker's code runs here.
  const modules = await Promise.all([import('./build/pdf.min.mjs'), import('./build/pdf.worker.min.mjs')]).catch(() => {});
  if (!modules) return 'unavailable';
  const pdf = await modules[0].getDocument({
    data: bytes,
    isEvalSupported: false,
    cMapUrl: 'cmaps/',
    standardFontDataUrl: 'standard_fonts/',
  }).promise;

  // Only pages near the screen hold a canvas, so a long statement costs no more memory than a short one.
  const pages = new Map();
  const wanted = new Set();
  // One at a time, or the page in view would wait for its neighbours.
  let drawing = Promise.resolve();
  const drawIfWanted = (sheet) => wanted.has(sheet) && !sheet.firstChild && draw(pages.get(sheet), sheet);
  const nearby = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        if (isIntersecting) {
          wanted.add(target);
          drawing = drawing.then(() => drawIfWanted(target)).catch(report);
        } else if (wanted.delete(target)) {
          target.replaceChildren();
          pages.get(target).cleanup();
        }
      }
    },
    { root: document, rootMargin: '100%' },
  );
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    const sheet = main.appendChild(document.createElement('div'));
    sheet.style.aspectRatio = width + ' / ' + height;
    pages.set(sheet, page);
    nearby.observe(sheet);
  }
  if (pages.size === 0) return 'unreadable';
}

function bytesOf(base64) {
  // Uint8Array.from would take seconds over a large scan.
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

async function showPages({ name, pages }) {
  for (const page of pages) await showImage({ name, contentType: 'image/jpeg' }, bytesOf(page));
}

function showFile(file) {
  const bytes = bytesOf(file.base64);
  return file.contentType === 'application/pdf' ? showPdf(bytes) : showImage(file, bytes);
}

async function show(file) {
  main.replaceChildren();
  const problem = await (file.pages ? showPages(file) : showFile(file));
  tell(problem ?? 'shown');
}

// Capturing, since Android's web view dispatches on the document.
window.addEventListener(
  'message',
  ({ source, data }) => {
    if (phone || (source === parent && parent !== window)) show(JSON.parse(data)).catch(report);
  },
  true,
);
tell('ready');`;
