import { createContext, use, useMemo } from 'react';
import { useLanguage, useStrings } from '@/lang';
import { useSlide } from '../Pager';
import { after, type Move, type Rehearsal } from './rehearsal';
import { storyOf } from './story';

export const PracticeContext = createContext<{
  page: number;
  rehearsal: Rehearsal;
  make: (move: Move) => void;
} | null>(null);

/** The rehearsal and its story. A page that is sliding in shows them as they will be on arrival. */
export function usePractice() {
  const practice = use(PracticeContext);
  if (!practice) throw new Error('usePractice needs a PracticeContext above it');
  const { index } = useSlide();
  const strings = useStrings();
  const language = useLanguage();
  return useMemo(() => {
    const rehearsal =
      practice.page === index
        ? practice.rehearsal
        : after(practice.rehearsal, { type: 'arrive', page: index });
    return { rehearsal, make: practice.make, ...storyOf(rehearsal, strings, language) };
  }, [index, language, practice, strings]);
}
