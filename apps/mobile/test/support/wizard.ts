import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { currentUrl, startApp } from './app';
import { fillIn, press, see } from './gestures';
import { AGUS } from './office';

interface NewDocument {
  title: string;
  /** By full name, in signing order. */
  signers: (string | { name: string; hidden: boolean })[];
  order?: 'serial' | 'parallel';
  copyTo?: string[];
  stamps?: number;
  /** A plain page unless given. */
  pdf?: Uint8Array;
}

export const LEASE = { title: 'Lease', signers: ['Dewi Lestari'] };

export const openWizard = () => startApp({ as: AGUS, url: '/documents/new' });

/** Picks a file as the system's picker would: by leaving a copy in the cache. */
export async function choosePdf(bytes: Uint8Array, name = 'contract.pdf') {
  const copy = new File(Paths.cache, 'DocumentPicker', 'picked.pdf');
  copy.create({ intermediates: true, overwrite: true });
  copy.write(new Uint8Array(bytes));
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri, name }] });
  await press(/^Choose (a|another) PDF$/);
}

/** Opens the wizard as Agus, and fills it in as far as Place fields. */
export async function fillToPlacement(document: NewDocument) {
  const signers = document.signers.map(signer =>
    typeof signer === 'string' ? { name: signer, hidden: false } : signer
  );
  await openWizard();
  await choosePdf(document.pdf ?? (await globalThis.backstage.plainPdf()));
  await fillIn('Title', document.title);
  await press('Next');

  for (const { name } of signers) await press(new RegExp(name), 'checkbox');
  await press(/^Continue with/);
  if (document.order === 'parallel') await press('Parallel', 'radio');
  for (const { name, hidden } of signers) {
    if (hidden) await press(`Hide signature of ${name}`, 'checkbox');
  }
  await press('Next');

  if (document.copyTo) await fillIn('Email address', document.copyTo.join(', '));
  await press('Next');

  await see('Place fields');
  for (let added = 0; added < (document.stamps ?? 0); added += 1) await press('Add stamp');
}

/** Waits for the sent document's detail to take the wizard's place, and returns its id. */
export async function sentDocumentId() {
  await waitFor(() => expect(currentUrl()).toMatch(/^\/documents\/(?!new)[\w-]+$/));
  return currentUrl().split('/').pop();
}

export async function fillToReview(document: NewDocument = LEASE) {
  await fillToPlacement(document);
  await press('Next');
}

/** Walks the wizard to its end. Returns the document's id. */
export async function sendThroughWizard(document: NewDocument) {
  await fillToReview(document);
  await press('Send');
  return sentDocumentId();
}
