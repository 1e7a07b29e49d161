import { liveRecords } from '@/domain/library';
import { listedTrackIds, type ListEntity } from '@/domain/trackLists';
import { trackRef } from '@/domain/tracks';
import type { FileSource } from '@/formats/collection';
import { createPacer } from '@/formats/pacer';
import {
  DEFAULT_CHOICES,
  NO_CORRECTIONS,
  type Choices,
  type Corrections,
} from '@/services/import/choices';
import type { Contents } from '@/services/import/contents';
import { linkFiles } from '@/services/import/link';
import { contentsOf, readFiles } from '@/services/import/pickedFiles';
import { planImport } from '@/services/import/plan';
import { storeImport } from '@/services/import/store';
import type { Notebook } from '@/services/notebook';
import { fileOf } from './files';
import { rekordboxXml, type ExportedTrack } from './libraries';

/** Stands for the user in the preview. It is handed the first file's contents. */
type Decide = (contents: Contents) => Partial<Choices & Corrections>;

export async function preview(
  notebook: Notebook,
  files: FileSource[],
  decide: Decide = () => ({}),
) {
  const picked = await readFiles(files.map((source) => ({ source })));
  const unread = picked.find((file) => file.state !== 'read');
  if (unread) throw new Error(`Not read: ${JSON.stringify(unread)}`);
  const contents = contentsOf(picked);
  const decided = decide(contents[0] as Contents);
  const links = await linkFiles(contents, {
    library: notebook.getState().library,
    corrections: { ...NO_CORRECTIONS, ...decided },
    newId: notebook.newId,
    pace: createPacer({}),
  });
  return planImport(links, { ...DEFAULT_CHOICES, ...decided });
}

export async function importFiles(notebook: Notebook, files: FileSource[], decide?: Decide) {
  return storeImport(notebook, await preview(notebook, files, decide));
}

export const reopened = ({ name, text }: { name: string; text: string }) => fileOf(name, text);

/** A rekordbox collection. A bare title stands for a track whose path follows from it. */
export function collectionFile(
  tracks: readonly (string | ExportedTrack)[],
  playlists?: Record<string, readonly number[]>,
) {
  const described = tracks.map((title) =>
    typeof title === 'string'
      ? { title, artist: 'Night Ferry', path: `/Music/${title}.mp3` }
      : title,
  );
  return fileOf('collection.xml', rekordboxXml({ tracks: described, playlists }));
}

export const live = <E extends Parameters<typeof liveRecords>[1]>(notebook: Notebook, entity: E) =>
  liveRecords(notebook.getState().library, entity);

/** Each live list as "Name: A B (C)", where brackets mark a track that is not live. */
export function listed(notebook: Notebook, entity: ListEntity) {
  const { library } = notebook.getState();
  return live(notebook, entity).map((list) => {
    const refs = listedTrackIds(library, list).map((id) => trackRef(library, id));
    const titles = refs.map(({ state, track }) =>
      state === 'live' ? track.title : `(${track.title})`,
    );
    return `${list.name}: ${titles.join(' ')}`;
  });
}
