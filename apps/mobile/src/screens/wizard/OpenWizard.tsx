import { router } from 'expo-router';
import { useEffect } from 'react';
import type { Draft } from './drafts/draft';
import { LotDocument, LotDocumentSigners } from './lot/LotDocument';
import { LotPlacement } from './lot/LotPlacement';
import { LotResults } from './lot/LotResults';
import { PageStage } from './placement/PageStage';
import { usePlacement, type Placement } from './placement/use-placement';
import { CopiesStep } from './steps/CopiesStep';
import { FileStep } from './steps/FileStep';
import { PlacementStep } from './steps/PlacementStep';
import { ReviewStep } from './steps/ReviewStep';
import { SignersStep } from './steps/SignersStep';
import { useWizard, type Wizard } from './use-wizard';
import { WizardFrame } from './WizardFrame';

export function OpenWizard({ opened }: { opened: Draft }) {
  const wizard = useWizard(opened);
  const placement = usePlacement(wizard);
  const { id, documents } = wizard.draft;
  const hasFile = documents.length > 0;

  // With the id in the address, a browser's reload resumes the draft.
  useEffect(() => {
    if (hasFile) router.setParams({ draft: id });
  }, [hasFile, id]);

  return (
    <WizardFrame wizard={wizard}>
      <PageStage placement={placement} />
      <CurrentStep wizard={wizard} placement={placement} />
    </WizardFrame>
  );
}

function CurrentStep({ wizard, placement }: { wizard: Wizard; placement: Placement }) {
  const { draft, document, sending } = wizard;
  const inHand = document && { wizard, document };
  const part = draft.opened?.part;

  if (inHand && part === 'summary') return <LotDocument {...inHand} />;
  if (inHand && part === 'signers') return <LotDocumentSigners {...inHand} />;
  if (inHand && placement.use === 'placing')
    return <PlacementStep {...inHand} placement={placement} />;
  if (!inHand && (draft.run || sending.isDone)) return <LotResults wizard={wizard} />;

  const Step = stepScreens[draft.step];
  return <Step wizard={wizard} />;
}

const stepScreens = {
  file: FileStep,
  signers: SignersStep,
  copies: CopiesStep,
  placement: LotPlacement,
  review: ReviewStep
};
