import type { IconName } from '@/components';
import { useStrings } from '@/lang';
import { paper, signerColour } from '@/theme';
import type { Draft } from '../drafts/draft';
import type { Mark } from './marks';

export interface MarkLook {
  /** What it is called beside the page. */
  name: string;
  /** What a screen reader calls it. */
  spoken: string;
  icon?: IconName;
  ink: string;
  wash: string;
}

export function useMarkLook(signers: Draft['signers']) {
  const t = useStrings().wizard.placement;
  return ({ kind, position }: Mark): MarkLook => {
    if (kind === 'signature') {
      const name = signers[position]?.fullName ?? '';
      return { name, spoken: t.signatureOf(name), ...signerColour(position) };
    }
    const name = kind === 'qr' ? t.qr : t.stampNumber(position + 1);
    return kind === 'qr'
      ? { name, spoken: name, icon: 'qr-code-outline', ink: paper.qr, wash: paper.qrWash }
      : { name, spoken: name, icon: 'ribbon-outline', ink: paper.stamp, wash: paper.stampWash };
  };
}

/** Says in words where a mark lies. */
export function useWhereabouts() {
  const { whereabouts } = useStrings().wizard.placement;
  return (name: string, { page, x, y }: Mark['box']) =>
    whereabouts(name, page, Math.round(x * 100), Math.round(y * 100));
}
