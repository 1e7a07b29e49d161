import { useFocusEffect } from 'expo-router';
import { useState } from 'react';
import type { Library } from '@/domain/library';
import { useNotebook } from './notebook';

/** Follows the library only while the screen is in view: a hidden one slows no Play or import. */
export function useLibraryInView(): Library {
  const notebook = useNotebook();
  const [library, setLibrary] = useState(notebook.getState().library);
  useFocusEffect(() => {
    setLibrary(notebook.getState().library);
    return notebook.subscribe((state) => setLibrary(state.library));
  });
  return library;
}
