import { useFocusEffect } from 'expo-router';
import { useState } from 'react';
import type { Library } from '@/domain/library';
import { useNotebook } from '@/state/notebook';

/** Follows the library only while the screen is in view, so a Play in the booth recounts nothing. */
export function useLibraryInView(): Library {
  const notebook = useNotebook();
  const [library, setLibrary] = useState(notebook.getState().library);
  useFocusEffect(() => {
    setLibrary(notebook.getState().library);
    return notebook.subscribe((state) => setLibrary(state.library));
  });
  return library;
}
