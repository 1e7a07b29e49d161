import type { FileSource } from '@/formats/collection';

export interface DropListener {
  onHover(hovering: boolean): void;
  onDrop(files: FileSource[]): void;
}

/** Listens until the returned function is called. Absent on phones, where nothing is dropped. */
export const watchFileDrops: ((listener: DropListener) => () => void) | undefined = undefined;
