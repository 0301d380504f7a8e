import { useEffect, useState } from 'react';

const READ_MS = 1000;

/** False for a moment after a new notice appears, so that the second tap of a double tap cannot accept it unread. */
export function useTimeToRead(notice: unknown): boolean {
  const [read, setRead] = useState(notice);
  useEffect(() => {
    const timer = setTimeout(() => setRead(notice), READ_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  return notice === undefined || read === notice;
}
