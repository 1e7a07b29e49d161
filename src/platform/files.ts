import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSource } from '@/formats/collection';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

function readRange(file: File, offset: number, length: number): Uint8Array {
  // Opened for each read, so that a thousand picked files do not hold a thousand handles.
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function sourceOf(asset: DocumentPickerAsset): FileSource {
  const file = new File(asset.uri);
  const size = asset.size ?? file.size;
  return {
    name: asset.name,
    size,
    // On Android the garbage collector may close a picked file's handle while it is in use. A large
    // read would bring that on, so a whole file is read without one, and a range is tried twice.
    async read(offset, length) {
      if (offset === 0 && length === size) return file.bytes();
      try {
        return readRange(file, offset, length);
      } catch {
        return readRange(file, offset, length);
      }
    },
  };
}

/** Gives no files when the user cancels. */
export async function pickFiles(): Promise<FileSource[]> {
  // Any type, since the system knows none for NML or cue files. Copying would read all the audio.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  return assets?.map(sourceOf) ?? [];
}

/** Offers the file in the share sheet. */
export async function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  // The receiving app may read on after the sheet has closed, so a file stays until the next export.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
