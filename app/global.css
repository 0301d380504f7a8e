@tailwind base;
@tailwind components;
@tailwind utilities;

/* A browser's text is laid out as a phone's is: it gives way only when told to, and a long word breaks. */
@layer base {
  [dir='auto'] {
    min-width: 0;
    max-width: 100%;
    flex-shrink: 0;
  }

  /* What React Native gives a view and a text, for the bare elements of components/plain.web.tsx. */
  .plain-box {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    position: relative;
    min-width: 0;
    min-height: 0;
  }

  .plain-text {
    position: relative;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  [dir='auto'] > .plain-text {
    white-space: inherit;
  }

  .one-line {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .few-lines {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    overflow: clip;
  }
}

/* A screen beneath another stays laid out, as on a phone, or its list would forget how far it was scrolled. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
