import { useEffect, useEffectEvent, useState } from 'react';
import type { FileSource } from '@/formats/collection';
import type { Answers } from '@/formats/reading';
import { watchFileDrops } from '@/platform/fileDrop';
import { pickFiles } from '@/platform/files';
import { readFiles, type PickedFile } from '@/services/import/pickedFiles';
import { useAction } from '@/components/ui';
import type { LongTasks } from '../useLongTask';

export interface PickedFiles {
  files: readonly PickedFile[];
  pickerFailed: boolean;
  /** Files are being dragged over the page. */
  hovering: boolean;
  pick(): void;
  /** With no answers, any question is asked anew. */
  readAgain(files: readonly PickedFile[], answers?: Answers): void;
  remove(files: readonly PickedFile[]): void;
}

export function usePickedFiles(perform: LongTasks['perform']): PickedFiles {
  const [files, setFiles] = useState<readonly PickedFile[]>([]);
  const [pickerFailed, setPickerFailed] = useState(false);
  const [hovering, setHovering] = useState(false);
  const picker = useAction();

  function add(sources: readonly FileSource[]): void {
    setPickerFailed(false);
    if (sources.length === 0) return;
    void perform('reading', async (progress) => {
      const requests = sources.map((source) => ({ source }));
      const read = await readFiles(requests, progress);
      setFiles((old) => [...old, ...read]);
    });
  }

  const onDrop = useEffectEvent(add);
  useEffect(
    () => watchFileDrops?.({ onHover: setHovering, onDrop: (dropped) => onDrop(dropped) }),
    [],
  );

  return {
    files,
    pickerFailed,
    hovering,
    pick: () => picker.run(() => pickFiles().then(add, () => setPickerFailed(true))),
    readAgain: (again, answers) =>
      perform('reading', async (progress) => {
        const requests = again.map((file) => ({
          ...file,
          answers: answers && { ...file.answers, ...answers },
        }));
        const read = await readFiles(requests, progress);
        setFiles((old) => old.map((file) => read[again.indexOf(file)] ?? file));
      }),
    remove: (removed) => setFiles((old) => old.filter((file) => !removed.includes(file))),
  };
}
