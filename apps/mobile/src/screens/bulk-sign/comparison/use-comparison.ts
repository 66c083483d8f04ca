import type { CompareAnswer, Comparison } from '@esign/domain';
import { useCompanyQuery } from '@/api';
import { api } from '@/api/client';
import { isStructural } from './rows';

const isReshaped = ({ differences }: Comparison) => differences.some(isStructural);
const plainCount = (items: Comparison[]) =>
  items.filter(item => item.referenceId && !isReshaped(item)).length;

/** References from which most of their group differ by whole lines, and the few that side with them. */
function oddOnesOut(items: Comparison[]) {
  return items.flatMap(({ documentId }) => {
    const group = items.filter(({ referenceId }) => referenceId === documentId);
    const side = [
      documentId,
      ...group.filter(item => !isReshaped(item)).map(item => item.documentId)
    ];
    return group.filter(isReshaped).length > side.length ? side : [];
  });
}

/**
 * The server compares with the first of a group. If that is the one with an extra clause, all the sound
 * documents would be marked and it would not, so this asks again with it last.
 */
async function compareWithTypical(documentIds: readonly string[], signal: AbortSignal) {
  const ask = async (inOrder: readonly string[]) =>
    (await api.post<CompareAnswer>('/documents/compare', { documentIds: inOrder }, { signal }))
      .items;
  const first = await ask(documentIds);
  const odd = oddOnesOut(first);
  if (odd.length === 0) return first;
  const second = await ask([...documentIds.filter(id => !odd.includes(id)), ...odd]);
  return plainCount(second) > plainCount(first) ? second : first;
}

export function useComparison(documentIds: readonly string[]) {
  return useCompanyQuery(
    ['comparison', documentIds],
    signal => compareWithTypical(documentIds, signal),
    // Groups must not change under someone who is reading them.
    { refetchOnWindowFocus: false, refetchOnReconnect: false }
  );
}
