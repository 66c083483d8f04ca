import { errorMessage } from '@esign/domain';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode
} from 'react';
import { useLanguage, useStrings } from '@/lang';
import type { BulkDocument } from '@/screens/bulk-sign/selection';
import { useSlide } from '../Pager';
import { practiceDocuments } from './documents';
import { batchOf, type Rehearsal } from './rehearsal';
import { PracticeRun } from './run';

interface Practice {
  documents: readonly BulkDocument[];
  rehearsal: Rehearsal;
  record: (change: Partial<Rehearsal>) => void;
  /** The batch that the current ticks make. */
  run: PracticeRun;
  rewind: () => void;
  retry: (documentIds: string[]) => void;
}

const PracticeContext = createContext<Practice | null>(null);

export function usePractice(): Practice {
  const practice = use(PracticeContext);
  if (!practice) throw new Error('usePractice needs a PracticeProvider above it');
  return practice;
}

/** The run, for a page that tells of its end. In view, the page brings it there at once. */
export function useFinishedRun(): PracticeRun {
  const { run, rehearsal } = usePractice();
  const { active } = useSlide();
  const catchUp = useEffectEvent(() => run.catchUp(rehearsal.retried));
  useEffect(() => {
    if (active) void catchUp();
  }, [active, run]);
  return run;
}

export function useCancelledMessage() {
  return errorMessage('document_cancelled', useLanguage());
}

type ProviderProps = Pick<Practice, 'rehearsal' | 'record'> & { children: ReactNode };

export function PracticeProvider({ rehearsal, record, children }: ProviderProps) {
  const { samples } = useStrings();
  const cancelledMessage = useCancelledMessage();
  const documents = useMemo(() => practiceDocuments(samples), [samples]);
  const batch = useMemo(() => batchOf(rehearsal.ticked, documents), [rehearsal.ticked, documents]);

  const [run, setRun] = useState(() => new PracticeRun(batch, cancelledMessage));
  if (run.documents !== batch) setRun(new PracticeRun(batch, cancelledMessage));

  const rewind = useCallback(() => {
    record({ retried: false });
    setRun(new PracticeRun(batch, cancelledMessage));
  }, [batch, cancelledMessage, record]);

  const retry = useCallback(
    (documentIds: string[]) => {
      if (run.batch.tally().running) return;
      record({ retried: true });
      void run.retry(documentIds);
    },
    [record, run]
  );

  const practice = useMemo(
    () => ({ documents, rehearsal, record, run, rewind, retry }),
    [documents, rehearsal, record, run, rewind, retry]
  );
  return <PracticeContext value={practice}>{children}</PracticeContext>;
}
