import { getDocumentAsync } from 'expo-document-picker';
import { MINUTE_MS } from '@/domain/time';
import type { FileSource } from '@/formats/collection';
import { browserFile } from './browserFile';
import type { TextFile } from './files';

export async function pickFiles(): Promise<FileSource[]> {
  // Left to itself, the picker reads every file whole.
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).flatMap(({ file, uri }) => {
    URL.revokeObjectURL(uri);
    return file ? [browserFile(file)] : [];
  });
}

export async function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari fetches the address only after the user has allowed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
