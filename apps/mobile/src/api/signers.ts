import {
  SIGNER_PHOTOS,
  type ListPage,
  type RegisterSignerRequest,
  type ReviewSignerRequest,
  type Signer,
  type SignerDetail,
  type SignerPhoto,
  type Verification
} from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useRef } from 'react';
import { cameraPhotos } from '@/device/camera-photos';
import { api } from './client';
import { isOffline, refusalOf } from './failure';
import { useCompanyList } from './lists';
import { refreshCompanyData, useCompanyQuery } from './queries';

const WHILE_PENDING_MS = 10_000;

const pathOf = (id: string) => `/signers/${encodeURIComponent(id)}`;

const refreshSigners = () =>
  Promise.all([refreshCompanyData('signers'), refreshCompanyData('certificate')]);

export function useSigners(q: string, verification?: Verification, options?: { enabled: boolean }) {
  return useCompanyList<Signer>(['signers', 'list'], '/signers', { q, verification }, options);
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

interface Registration {
  person: RegisterSignerRequest;
  photos: Record<SignerPhoto, string>;
}

async function register({ person, photos }: Registration) {
  const form = new FormData();
  for (const [name, value] of Object.entries(person)) form.append(name, value);
  for (const photo of SIGNER_PHOTOS)
    form.append(photo, await cameraPhotos.uploadPart(photos[photo]));
  return api.post<SignerDetail>('/signers', form);
}

async function findByEmail(email: string) {
  const { items } = await api.get<ListPage<Signer>>('/signers', { params: { q: email } });
  const found = items.find(signer => signer.email === email);
  return found && api.get<SignerDetail>(pathOf(found.id));
}

export function useRegisterSigner() {
  const unanswered = useRef<string>(undefined);
  return useMutation({
    gcTime: 0,
    async mutationFn(registration: Registration) {
      const { email } = registration.person;
      try {
        return await register(registration);
      } catch (error) {
        if (isOffline(error)) unanswered.current = email;
        // The record that is in the way is the one that the unanswered try made.
        const isOwn = unanswered.current === email && refusalOf(error, 'signer_exists');
        const own = isOwn && (await findByEmail(email));
        if (own) return own;
        throw error;
      }
    },
    onSettled: () => void refreshSigners()
  });
}

export function useReviewSigner({ id, submissionId }: SignerDetail) {
  return useMutation({
    mutationFn: (review: ReviewSignerRequest) =>
      api.post<SignerDetail>(`${pathOf(id)}/review`, { ...review, submissionId }),
    // After a refusal or a lost answer too, so that the screen shows where the record stands.
    onSettled: () => void refreshSigners()
  });
}
