import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const sharedFiles = (): Directory => new Directory(Paths.cache, 'shared');

export async function forgetSharedFiles(): Promise<void> {
  const folder = sharedFiles();
  if (folder.exists) folder.delete();
}

/** The file stays until the session ends, since the receiving app may read it after the sheet has closed. */
export async function shareCsv(name: string, content: string | ArrayBuffer): Promise<void> {
  const file = new File(sharedFiles(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
