import { useState } from 'react';
import type { Track } from '@/domain/records';
import type { SearchEntry } from '@/domain/searchIndex';
import { tracksMatching } from '@/domain/searchText';

export interface PickerSearch {
  text: string;
  setText(text: string): void;
  tracks: readonly Track[];
}

export function usePickerSearch(
  entries: readonly SearchEntry[],
  exclude: Iterable<string> | undefined,
): PickerSearch {
  const [text, setText] = useState('');
  const excluded = new Set(exclude);
  const found = tracksMatching(entries, text);
  const tracks = excluded.size > 0 ? found.filter(({ id }) => !excluded.has(id)) : found;
  return { text, setText, tracks };
}
