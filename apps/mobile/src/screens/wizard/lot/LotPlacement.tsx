import { View } from 'react-native';
import { Card, Segmented } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { unsentOf } from '../drafts/draft';
import { withStampCount } from '../placement/marks';
import { StepFrame } from '../StepFrame';
import type { Wizard } from '../use-wizard';
import { LotList } from './LotList';

/** Step 4 with several files: their stamps are chosen once, and any can be opened to move a box. */
export function LotPlacement({ wizard }: { wizard: Wizard }) {
  const { lot: t, review } = useStrings().wizard;
  const counts = new Set(unsentOf(wizard.draft).map(({ stamps }) => stamps.length));

  const giveEach = (count: string) =>
    wizard.edit(draft => ({
      ...draft,
      documents: draft.documents.map(each => withStampCount(each, Number(count)))
    }));

  return (
    <StepFrame wizard={wizard} content="list">
      <LotList
        wizard={wizard}
        opens="placement"
        header={
          <Card heading={t.stampsOnEach} footnote={t.placesItself}>
            <View style={{ padding: gap.md }}>
              <Segmented
                label={t.stampsOnEach}
                options={['0', '1', '2'].map(value => ({
                  value,
                  label: value === '0' ? review.nothing : value
                }))}
                value={[...counts].join()}
                onChange={giveEach}
              />
            </View>
          </Card>
        }
      />
    </StepFrame>
  );
}
