import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { files } from '@/device/files';
import { blankDocument, blankDraft } from '@/screens/wizard/drafts/draft';
import { draftFileKey, saveDraft } from '@/screens/wizard/drafts/draft-store';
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

/** Picks files, by name, as the system's picker would: by leaving copies in the cache. */
export async function choosePdfs(picked: Record<string, Uint8Array>) {
  const assets = Object.entries(picked).map(([name, bytes], position) => {
    const copy = new File(Paths.cache, 'DocumentPicker', `${position}.pdf`);
    copy.create({ intermediates: true, overwrite: true });
    copy.write(new Uint8Array(bytes));
    return { uri: copy.uri, name };
  });
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  await press(/^Choose (a|another) PDF/);
}

export const choosePdf = (bytes: Uint8Array, name = 'contract.pdf') =>
  choosePdfs({ [name]: bytes });

/** Leaves a draft of that user's on the device, with its PDF. */
export async function keepDraft(userId: string, id = 'kept') {
  const file = {
    key: draftFileKey(id, 'a.pdf'),
    name: 'a.pdf',
    size: 1,
    pages: [],
    takenAreas: []
  };
  await files.write(file.key, new Uint8Array([1]));
  await saveDraft({ ...blankDraft(id, { userId }), documents: [blankDocument(id, 'Kept', file)] });
}

export async function addStamp() {
  await press('Add a stamp or a box');
  await press(/^Add stamp/);
}

export async function goToStep(number: number) {
  await press(/All steps/);
  await press(new RegExp(`^${number}\\. `));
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
  for (let added = 0; added < (document.stamps ?? 0); added += 1) await addStamp();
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
