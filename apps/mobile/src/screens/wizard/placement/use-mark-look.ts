import type { Box } from '@esign/domain';
import type { IconName } from '@/components';
import { useStrings } from '@/lang';
import { paper, signerColour } from '@/theme';
import type { Person } from '../drafts/draft';
import type { Mark } from './marks';

export interface MarkLook {
  name: string;
  /** For its chip, where a first name does unless two signers share it. */
  shortName: string;
  /** What a screen reader calls it. */
  spoken: string;
  icon?: IconName;
  ink: string;
  wash: string;
}

/** Runs past an initial or a title, as in "I Made" or "Dr. Ani". */
const firstName = (fullName: string) => /^.*?\p{L}{3,}(?= |$)/u.exec(fullName)?.[0] ?? fullName;

export function useMarkLook(signers: readonly Person[]) {
  const t = useStrings().wizard.placement;
  return ({ kind, position, ordinal }: Mark): MarkLook => {
    if (kind === 'signature') {
      const name = signers[position]?.fullName ?? '';
      const isShared =
        signers.filter(other => firstName(other.fullName) === firstName(name)).length > 1;
      const numbered = (words: string) => (ordinal > 1 ? `${words} (${ordinal})` : words);
      return {
        name,
        shortName: numbered(isShared ? name : firstName(name)),
        spoken: numbered(t.signatureOf(name)),
        ...signerColour(position)
      };
    }
    const name = kind === 'qr' ? t.qr : t.stampNumber(position + 1);
    const names = { name, shortName: name, spoken: name };
    return kind === 'qr'
      ? { ...names, icon: 'qr-code-outline', ink: paper.qr, wash: paper.qrWash }
      : { ...names, icon: 'ribbon-outline', ink: paper.stamp, wash: paper.stampWash };
  };
}

/** Says in words where a mark lies. */
export function useWhereabouts() {
  const { whereabouts } = useStrings().wizard.placement;
  return (name: string, { page, x, y }: Box) =>
    whereabouts(name, page, Math.round(x * 100), Math.round(y * 100));
}
