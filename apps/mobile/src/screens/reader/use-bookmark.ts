import { useState } from 'react';
import { createStore } from '@/api/store';
import { AT_THE_START } from './page-fit';

export type BookmarkStore = ReturnType<typeof useBookmark>;

/** A reader opens at its bookmark and moves it along, so whoever holds one keeps the place. */
export function useBookmark() {
  return useState(() => createStore(AT_THE_START))[0];
}
