import { useState } from 'react';
import { Notice } from '@/components';
import { marksOf } from '../placement/marks';
import { PlacementEditor } from '../placement/PlacementEditor';
import { StepFrame } from '../StepFrame';
import type { Wizard } from '../use-wizard';

export function PlacementStep({ wizard }: { wizard: Wizard }) {
  const { draft, problems } = wizard;
  const { file } = draft;
  const [page, setPage] = useState(() => marksOf(draft)[0]?.box.page ?? 1);
  const [refusal, setRefusal] = useState<string>();
  const pageSize = file?.pages[page - 1];
  const message = refusal ?? Object.values(problems)[0];

  return (
    <StepFrame
      wizard={wizard}
      scroll={false}
      status={message && <Notice tone="bad" message={message} />}
    >
      {file && pageSize && (
        <PlacementEditor
          wizard={wizard}
          file={file.key}
          page={page}
          pageSize={pageSize}
          pageCount={file.pages.length}
          onPage={setPage}
          onRefusal={setRefusal}
        />
      )}
    </StepFrame>
  );
}
