import { use, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '@/components';
import { useCompany } from '@/contexts/CompanyContext';
import { useFormat, useStrings } from '@/lang';
import { corner, gap, paper, signerColour } from '@/theme';
import { LessonContext } from '../Lesson';
import { SAMPLES, WRONG_INVOICE } from '../practice/documents';

function Print({ faint, style, ...text }: ComponentProps<typeof Text> & { faint?: boolean }) {
  return (
    <Text
      variant="caption"
      {...text}
      style={[{ color: faint ? paper.inkMuted : paper.ink }, style]}
    />
  );
}

/** A practice document's one page. A wrong total is ringed in red once it is found, or hinted at. */
export function SamplePage({ id, found }: { id: string; found?: boolean }) {
  const t = useStrings().samples;
  const { number } = useFormat();
  const company = useCompany();
  const { hinting } = use(LessonContext);
  const sample = SAMPLES.find(candidate => candidate.id === id);
  if (!sample) return null;

  const wording = t.documents[sample.id];
  const brand = signerColour(SAMPLES.indexOf(sample) + 3);
  const ringed = id === WRONG_INVOICE && found !== undefined && (found || hinting);

  return (
    <View style={styles.page}>
      <View style={styles.letterhead}>
        <Svg aria-hidden width={34} height={34}>
          <Rect width={34} height={34} rx={8} fill={brand.ink} />
          <Path d="M8 24l6-14 5 10 3-5 4 9z" fill={paper.sheet} />
        </Svg>
        <View style={styles.grow}>
          <Print variant="label">{sample.issuer}</Print>
          <Print variant="micro" style={{ color: brand.ink }}>
            {`${wording.kind.toUpperCase()} ${sample.number}`}
          </Print>
        </View>
      </View>
      <Print faint>{`${t.to}: ${company.name}`}</Print>
      <View>
        {sample.lines.map(([quantity, price], line) => (
          <View key={line} accessible style={[styles.spread, styles.line]}>
            <View style={styles.shrink}>
              <Print>{wording.lines[line]}</Print>
              <Print faint>{`${quantity} × ${number(price)}`}</Print>
            </View>
            <Print style={styles.amount}>{number(quantity * price)}</Print>
          </View>
        ))}
        <View accessible style={[styles.spread, styles.total, { backgroundColor: brand.wash }]}>
          <Print variant="label">{t.total}</Print>
          <View style={styles.amount}>
            <Print variant="strong">{`Rp\u00A0${number(sample.total)}`}</Print>
            {ringed && <View role="img" aria-label={t.wrongTotal} style={styles.ring} />}
          </View>
        </View>
      </View>
      <Print faint>{`${t.inWords}: ${wording.inWords}`}</Print>
      <View style={styles.signature}>
        <Print faint variant="micro">
          {t.signHere}
        </Print>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: gap.sm,
    padding: gap.lg,
    borderRadius: corner.small,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: paper.rule,
    backgroundColor: paper.sheet
  },
  letterhead: { flexDirection: 'row', alignItems: 'center', gap: gap.sm + 2 },
  grow: { flex: 1 },
  shrink: { maxWidth: '100%' },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: gap.sm,
    paddingHorizontal: gap.sm
  },
  line: { paddingVertical: gap.sm - 2, borderTopWidth: 1, borderColor: paper.rule },
  total: { paddingVertical: gap.sm + 2 },
  amount: { marginLeft: 'auto' },
  ring: {
    position: 'absolute',
    insetBlock: -8,
    insetInline: -14,
    borderWidth: 2.5,
    borderRadius: '50%',
    borderColor: paper.correction,
    transform: [{ rotate: '-3deg' }]
  },
  signature: {
    alignSelf: 'flex-end',
    marginTop: gap.lg,
    paddingTop: gap.xs,
    paddingHorizontal: gap.lg,
    borderTopWidth: 1,
    borderColor: paper.inkMuted
  }
});
