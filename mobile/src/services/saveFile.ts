import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

export async function saveFile(
  bytes: ArrayBuffer,
  name: string,
  mimeType: string,
): Promise<void> {
  const file = new File(sharedFolder(), name.replace(/[/\\]/g, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** The receiving app may read a file after the sheet has closed, so copies stay until signing out. */
export function forgetSavedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
