import { ungroupDigits } from '@esign/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, defineStyles, RoundButton, Sheet, Tappable, Text, TextField } from '@/components';
import { useStrings } from '@/lang';
import { gap, size } from '@/theme';
import { nextZoom } from './page-fit';

interface PagingProps {
  count: number;
  onPage: (page: number) => void;
}

interface PageControlsProps extends PagingProps {
  page: number;
  zoom: number;
  onZoom: (zoom: number) => void;
}

/** Page turning and zoom. It lies under the page, never over it, so every corner stays in reach. */
export function PageControls({ page, count, onPage, zoom, onZoom }: PageControlsProps) {
  const styles = useStyles();
  const { reader } = useStrings();
  const [asking, setAsking] = useState(false);
  const [closer, further] = [nextZoom(zoom, 'in'), nextZoom(zoom, 'out')];

  return (
    <View style={styles.bar}>
      <View style={[styles.group, styles.paging]}>
        <RoundButton
          repeatable
          variant="bare"
          icon="chevron-back"
          label={reader.previousPage}
          disabled={page <= 1}
          onPress={() => onPage(page - 1)}
        />
        <Tappable
          aria-label={`${page}/${count}, ${reader.goToPage}`}
          disabled={count === 1}
          onPress={() => setAsking(true)}
          style={styles.counter}
        >
          <Text
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >{`${page}/${count}`}</Text>
        </Tappable>
        <RoundButton
          repeatable
          variant="bare"
          icon="chevron-forward"
          label={reader.nextPage}
          disabled={page >= count}
          onPress={() => onPage(page + 1)}
        />
      </View>
      <View style={styles.group}>
        <RoundButton
          repeatable
          variant="bare"
          icon="remove"
          label={reader.zoomOut}
          disabled={!further}
          onPress={() => onZoom(further ?? zoom)}
        />
        <RoundButton
          repeatable
          variant="bare"
          icon="add"
          label={reader.zoomIn}
          disabled={!closer}
          onPress={() => onZoom(closer ?? zoom)}
        />
      </View>
      <Sheet visible={asking} title={reader.goToPage} onClose={() => setAsking(false)}>
        <PageQuestion
          count={count}
          onPage={wanted => {
            setAsking(false);
            onPage(wanted);
          }}
        />
      </Sheet>
    </View>
  );
}

function PageQuestion({ count, onPage }: PagingProps) {
  const styles = useStyles();
  const { reader } = useStrings();
  const [typed, setTyped] = useState('');
  const [wrong, setWrong] = useState(false);

  function go() {
    const wanted = Number(ungroupDigits(typed));
    if (Number.isInteger(wanted) && wanted >= 1 && wanted <= count) onPage(wanted);
    else setWrong(true);
  }

  return (
    <>
      <TextField
        kind="digits"
        label={reader.whichPage}
        hint={reader.pageRange(count)}
        error={wrong ? reader.pageRange(count) : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={go}
      />
      <Button label={reader.go} onPress={go} />
      <View style={styles.ends}>
        <Button
          compact
          variant="tinted"
          label={reader.firstPage}
          onPress={() => onPage(1)}
          style={styles.end}
        />
        <Button
          compact
          variant="tinted"
          label={reader.lastPage}
          onPress={() => onPage(count)}
          style={styles.end}
        />
      </View>
    </>
  );
}

const useStyles = defineStyles(palette => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: gap.sm,
    paddingHorizontal: gap.lg
  },
  group: { flexDirection: 'row', borderRadius: size.target / 2, backgroundColor: palette.card },
  paging: { flexShrink: 1 },
  counter: {
    flexShrink: 1,
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center'
  },
  ends: { flexDirection: 'row', gap: gap.sm },
  end: { flex: 1 }
}));
