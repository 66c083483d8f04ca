import {
  isOpen,
  LIMITS,
  type DocumentCounts,
  type DocumentDetail,
  type DocumentFilter,
  type DocumentSummary
} from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { api } from './client';
import { useCompanyList } from './lists';
import { companyKey, refreshCompanyData, useCompanyQuery } from './queries';
import { queryClient } from './query-client';

/** Bulk sign's Select all takes a full batch from the first page. */
const PAGE_SIZE = LIMITS.bulkDocuments;
const WHILE_SERVER_WORKS_MS = 2000;
const WHILE_PEOPLE_SIGN_MS = 10_000;

const pathOf = (id: string) => `/documents/${encodeURIComponent(id)}`;
const detailKey = (id: string) => ['documents', 'detail', id];

export function useDocumentList(
  filters: { status?: DocumentFilter; q?: string },
  options?: { enabled: boolean }
) {
  return useCompanyList<DocumentSummary>(
    ['documents', 'list'],
    '/documents',
    { ...filters, limit: PAGE_SIZE },
    options
  );
}

export function useDocumentCounts() {
  return useCompanyQuery(
    ['documents', 'counts'],
    signal => api.get<DocumentCounts>('/documents/counts', { signal }),
    { keepOffline: true }
  );
}

function fetchDocument(id: string, signal?: AbortSignal) {
  return api.get<DocumentDetail>(pathOf(id), { signal });
}

/** Everyone has signed, and only the stamps stand between the document and completion. */
export function awaitsStamps({ status, signatures }: DocumentDetail) {
  return isOpen(status) && signatures.every(({ state }) => state === 'signed');
}

function nextLookAt(document: DocumentDetail | undefined) {
  if (!document) return false;
  if (awaitsStamps(document) && !document.canRetryStamps) return WHILE_SERVER_WORKS_MS;
  const copiesDue =
    document.status === 'completed' &&
    document.copyRecipients.some(({ notifiedAt, problem }) => !notifiedAt && !problem);
  return isOpen(document.status) || copiesDue ? WHILE_PEOPLE_SIGN_MS : false;
}

/** One document, kept fresh for as long as it can still change. */
export function useDocument(id: string) {
  return useCompanyQuery(detailKey(id), signal => fetchDocument(id, signal), {
    keepOffline: true,
    refetchInterval: query => nextLookAt(query.state.data)
  });
}

/** After anything that changes a document: lists, counts, details and the stamp quota. */
export async function refreshDocuments() {
  await Promise.all([refreshCompanyData('documents'), refreshCompanyData('stamp-quota')]);
}

/** Shows the server's latest word on a document, ahead of any older answer still on its way. */
export async function adoptDocument(document: DocumentDetail) {
  const queryKey = companyKey(...detailKey(document.id));
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, document);
  return document;
}

async function adoptAnswer(answer: Promise<DocumentDetail>) {
  try {
    return await adoptDocument(await answer);
  } finally {
    // A refusal too, since it means that the document is not as the screen shows it.
    void refreshDocuments();
  }
}

const actOn = (id: string, action: string, body?: unknown) =>
  adoptAnswer(api.post(`${pathOf(id)}/${action}`, body));

export function useRejectDocument(id: string) {
  return useMutation({ mutationFn: (reason: string) => actOn(id, 'reject', { reason }) });
}

export function useCancelDocument(id: string) {
  return useMutation({ mutationFn: () => actOn(id, 'cancel') });
}

export function useRetryStamps(id: string) {
  return useMutation({ mutationFn: () => actOn(id, 'stamps/retry') });
}

export function useRemind(id: string) {
  return useMutation({ mutationFn: () => actOn(id, 'remind') });
}

export function useExtend(id: string) {
  return useMutation({
    mutationFn: (expiresAt: Date) => adoptAnswer(api.patch(pathOf(id), { expiresAt }))
  });
}

export function useReplaceSigner(id: string, oldId: string) {
  return useMutation({
    mutationFn: (signerId: string) => actOn(id, `signers/${oldId}/replace`, { signerId })
  });
}

/** Corrects a copy recipient's address or, given the same one, sends their copy again. */
export function useMendCopy(id: string, email: string) {
  return useMutation({
    mutationFn: (newEmail: string) =>
      newEmail === email
        ? actOn(id, 'copies/resend', { email })
        : actOn(id, 'copies/correct', { email, newEmail })
  });
}
