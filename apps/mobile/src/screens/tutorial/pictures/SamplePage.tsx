import { useEffect, useEffectEvent, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '@/components';
import { useCompany } from '@/contexts/CompanyContext';
import { useFormat, useStrings } from '@/lang';
import type { LinesProps } from '@/screens/bulk-sign/comparison/DifferenceView';
import { corner, gap, paper, signerColour } from '@/theme';
import { SAMPLES } from '../practice/documents';
import { COLUMNS, lineAt, linesOf, TOTAL_LINE } from '../practice/sample-lines';

function Print({ faint, style, ...text }: ComponentProps<typeof Text> & { faint?: boolean }) {
  return (
    <Text
      variant="caption"
      {...text}
      style={[{ color: faint ? paper.inkMuted : paper.ink }, style]}
    />
  );
}

/** One line of a practice page, in the place of the server's picture of it. */
export function SampleLine({ strip, frame, onDrawn }: LinesProps) {
  const t = useStrings().samples;
  const { number } = useFormat();
  const report = useEffectEvent(onDrawn);
  useEffect(() => report(), []);
  const sample = SAMPLES.find(({ id }) => id === strip.documentId);
  const line = sample && linesOf(sample, t, number)[lineAt(strip)];
  const type = {
    position: 'absolute',
    fontSize: frame.height * 0.7,
    lineHeight: frame.height
  } as const;
  return (['label', 'value'] as const).map(part => (
    <Print
      key={part}
      faint={part === 'label'}
      allowFontScaling={false}
      style={[type, { left: COLUMNS[part] * frame.width }]}
    >
      {line?.[part]}
    </Print>
  ));
}

/** A practice document's one page. `ringed` puts a proofreader's ring around its total. */
export function SamplePage({ id, ringed }: { id: string; ringed: boolean }) {
  const t = useStrings().samples;
  const { number } = useFormat();
  const company = useCompany();
  const sample = SAMPLES.find(candidate => candidate.id === id);
  if (!sample) return null;

  const wording = t.documents[sample.id];
  const brand = signerColour(SAMPLES.findIndex(({ issuer }) => issuer === sample.issuer));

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
            {wording.kind.toUpperCase()}
          </Print>
        </View>
      </View>
      <Print faint>{`${t.to}: ${company.name}`}</Print>
      <View>
        {linesOf(sample, t, number).map(({ label, value }, line) => (
          <View
            key={label}
            accessible
            style={[styles.line, line === TOTAL_LINE && { backgroundColor: brand.wash }]}
          >
            <Print faint style={styles.label}>
              {label}
            </Print>
            <View style={styles.value}>
              <Print variant={line === TOTAL_LINE ? 'strong' : 'caption'}>{value}</Print>
              {ringed && line === TOTAL_LINE && (
                <View role="img" aria-label={t.wrongTotal} style={styles.ring} />
              )}
            </View>
          </View>
        ))}
      </View>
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
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    padding: gap.sm,
    borderTopWidth: 1,
    borderColor: paper.rule
  },
  label: { minWidth: 64 },
  value: { flexShrink: 1 },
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
