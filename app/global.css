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
}

/* A screen beneath another stays laid out, as on a phone, or its list would forget how far it was scrolled. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
