import {
  SIGNER_PHOTOS,
  type Invitations,
  type InviteSignerRequest,
  type ListPage,
  type RegisterSignerRequest,
  type ReviewSignerRequest,
  type Signer,
  type SignerDetail,
  type SignerFilter,
  type SignerPhoto,
  type UnregisteredMember
} from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { cameraPhotos } from '@/device/camera-photos';
import { api } from './client';
import { refusalOf } from './failure';
import { useCompanyList } from './lists';
import { refreshCompanyData, useCompanyQuery } from './queries';

const WHILE_PENDING_MS = 10_000;

const pathOf = (id: string) => `/signers/${encodeURIComponent(id)}`;

const refreshSigners = () =>
  Promise.all([refreshCompanyData('signers'), refreshCompanyData('certificate')]);

export function useSigners(q: string, verification?: SignerFilter, options?: { enabled: boolean }) {
  return useCompanyList<Signer>(['signers', 'list'], '/signers', { q, verification }, options);
}

export function useUnregisteredMembers(q: string) {
  return useCompanyList<UnregisteredMember>(['signers', 'members'], '/signers/members', { q });
}

/** Not kept on the device, since it holds the phone number and part of the national ID. */
export function useSigner(id: string) {
  return useCompanyQuery(['signers', id], signal => api.get<SignerDetail>(pathOf(id), { signal }), {
    refetchInterval: query => query.state.data?.verification === 'pending' && WHILE_PENDING_MS
  });
}

/** The photo as a data URI, held in memory only while it is on screen. */
export function useSignerPhoto({ id, submissionId }: SignerDetail, photo: SignerPhoto) {
  return useCompanyQuery(
    ['signer-photos', submissionId, photo],
    async signal => {
      const bytes = await api.download(`${pathOf(id)}/photos/${photo}`, { signal });
      return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
    },
    { staleTime: Infinity, gcTime: 0 }
  );
}

/** After a refusal or a lost answer too, the screens show where the records stand. */
function useSignerChange<Input, Result>(change: (input: Input) => Promise<Result>) {
  return useMutation({ gcTime: 0, mutationFn: change, onSettled: () => void refreshSigners() });
}

async function findByEmail(email: string) {
  const { items } = await api.get<ListPage<Signer>>('/signers', { params: { email } });
  return items[0] ?? null;
}

export const useFindSigner = () => useMutation({ mutationFn: findByEmail });

interface Registration {
  person: RegisterSignerRequest;
  photos: Partial<Record<SignerPhoto, string>>;
  /** The record to complete, whose photos stand in for those left out. */
  recordId?: string;
  /** The same on each try from one form, so that a repeat or a correction is not refused. */
  key: string;
}

export function useRegisterSigner() {
  return useSignerChange(async ({ person, photos, recordId, key }: Registration) => {
    const form = new FormData();
    for (const [name, value] of Object.entries(person)) form.append(name, value);
    for (const photo of SIGNER_PHOTOS) {
      if (photos[photo]) form.append(photo, await cameraPhotos.uploadPart(photos[photo]));
    }
    const path = recordId ? `${pathOf(recordId)}/resubmit` : '/signers';
    return api.post<SignerDetail>(path, form, { headers: { 'Idempotency-Key': key } });
  });
}

/** Leaves alone, and hands back, anyone who already has a record. */
export function useInviteSigners() {
  return useSignerChange(async (people: InviteSignerRequest[]) => {
    const { results } = await api.post<Invitations>('/signers/invite-many', { people });
    return results;
  });
}

/** Mails a new link to someone who has yet to register, or was rejected. */
export function useInviteAgain() {
  return useSignerChange((person: InviteSignerRequest) =>
    api.post<SignerDetail>('/signers/invite', person)
  );
}

export function useAddMemberAsSigner() {
  return useSignerChange((email: string) => api.post<Signer>('/signers/members', { email }));
}

export function useReviewSigner({ id, submissionId }: SignerDetail) {
  return useSignerChange((review: ReviewSignerRequest) =>
    api.post<SignerDetail>(`${pathOf(id)}/review`, { ...review, submissionId })
  );
}

export function useDeleteSigner() {
  return useSignerChange((id: string) =>
    api.delete(pathOf(id)).catch((error: unknown) => {
      // An earlier try, or another admin, has done it.
      if (!refusalOf(error, 'not_found')) throw error;
    })
  );
}
