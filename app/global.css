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
