import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import type {Draft} from './draft';
import {useDraftStorage} from './draftStorage';

/** The stored drafts, read again whenever the screen regains focus from the editor. */
export function useDrafts(): Draft[] {
  const storage = useDraftStorage();
  const [drafts, setDrafts] = useState(storage.list);
  useFocusEffect(useCallback(() => setDrafts(storage.list()), [storage]));
  return drafts;
}
