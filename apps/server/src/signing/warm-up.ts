import type { Services } from '../services';

let loading: Promise<void> | undefined;

/**
 * An idle server does not carry the signing code and its font. They load while the first signer is
 * still confirming, and so neither in that signer's wait nor inside a transaction.
 */
export function warmUpSigning({ log }: Services): void {
  loading ??= import('@esign/pades')
    .then(({ loadLettering }) => loadLettering())
    .catch((err: unknown) => log.warn({ err }, 'could not load the signing code'));
}
