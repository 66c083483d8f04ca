import { useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useStrings } from '@/lang';
import { gap, lettering, size } from '@/theme';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { defineStyles, usePalette } from './styles';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps) {
  const styles = useStyles();
  const palette = usePalette();
  const t = useStrings();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon name="search-outline" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.inkMuted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
      />
      {value !== '' && (
        <RoundButton
          variant="bare"
          tone="muted"
          icon="close-circle"
          label={t.common.clearSearch}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

/** The typed text, trimmed, once typing has paused: what to ask the server for. */
export function useSearchTerm(typed: string) {
  const [term, setTerm] = useState(typed.trim());
  useEffect(() => {
    const pause = setTimeout(() => setTerm(typed.trim()), 250);
    return () => clearTimeout(pause);
  }, [typed]);
  return term;
}

const useStyles = defineStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gap.lg,
    borderRadius: size.target / 2,
    backgroundColor: palette.fill
  },
  focused: { boxShadow: `0 0 0 2px ${palette.accent}` },
  input: {
    fontFamily: lettering.entry.fontFamily,
    fontSize: lettering.entry.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: gap.sm,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0
  }
}));
