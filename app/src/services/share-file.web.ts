/** A browser's downloads are the user's own. */
export async function forgetSharedFiles(): Promise<void> {}

export async function shareCsv(name: string, content: string | ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
