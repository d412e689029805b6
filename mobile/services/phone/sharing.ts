import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharedFile } from './types';

const sharedFiles = () => new Directory(Paths.cache, 'shared');

export function eraseSharedFiles() {
  const folder = sharedFiles();
  if (folder.exists) folder.delete();
}

/** A file's name may come from a trip's, which can hold anything. */
function cacheFile(name: string) {
  const folder = sharedFiles();
  folder.create({ idempotent: true });
  const file = new File(folder, name.replace(/[\\/:*?"<>|#%]+/g, '-'));
  if (file.exists) file.delete();
  return file;
}

export async function shareText(message: string) {
  await Share.share({ message });
}

export async function shareFile({ name, mime, contents }: SharedFile) {
  const file = cacheFile(name);
  file.create();
  await file.write(contents);
  await shareAsync(file.uri, { mimeType: mime });
}

export async function sharePdf({ name, html }: { name: string; html: string }) {
  const printed = new File((await printToFileAsync({ html })).uri);
  const file = cacheFile(name);
  await printed.move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export async function print(html: string) {
  await printAsync({ html }).catch((error: { code?: string }) => {
    // iOS reports closing the print dialog as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
