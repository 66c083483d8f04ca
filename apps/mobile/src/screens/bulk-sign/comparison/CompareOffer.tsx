import { LIMITS } from '@esign/domain';
import { Card, IconBadge, Row } from '@/components';
import { useStrings } from '@/lang';
import type { BulkDocument } from '../selection';

interface CompareOfferProps {
  chosen: readonly BulkDocument[];
  found: readonly BulkDocument[];
  onCompare: (documents: readonly BulkDocument[]) => void;
}

/** The way to the differences: between the ticked documents, or else a batch of those listed. */
export function CompareOffer({ chosen, found, onCompare }: CompareOfferProps) {
  const t = useStrings().bulk.comparison;
  const takesTicks = chosen.length > 1;
  const documents = takesTicks
    ? chosen
    : found.filter(({ canSign }) => canSign).slice(0, LIMITS.bulkDocuments);
  if (documents.length < 2) return null;
  return (
    <Card>
      <Row
        strong
        tone="accent"
        leading={<IconBadge icon="git-compare" size={40} />}
        title={(takesTicks ? t.compareSelected : t.compare)(documents.length)}
        subtitle={t.offer}
        onPress={() => onCompare(documents)}
      />
    </Card>
  );
}
