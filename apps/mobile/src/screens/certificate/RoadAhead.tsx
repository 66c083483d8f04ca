import { Card, IconBadge, Row } from '@/components';
import { useStrings } from '@/lang';

const STOPS = [
  ['photos', 'camera-outline'],
  ['check', 'shield-checkmark-outline'],
  ['issue', 'ribbon-outline']
] as const;

/** What lies between someone with no signer record and their first signature. */
export function RoadAhead() {
  const t = useStrings().certificate;
  return (
    <Card inset="badge" heading={t.roadHeading}>
      {STOPS.map(([stop, icon]) => (
        <Row
          key={stop}
          strong
          leading={<IconBadge icon={icon} />}
          title={t.road[stop].title}
          subtitle={t.road[stop].detail}
        />
      ))}
    </Card>
  );
}
