import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../../i18n/commonMessages';
import { spacing } from '../../theme';
import { AppTextInput } from './AppTextInput';
import { controlStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export const SearchField = ({
  label,
  value,
  onChange,
  autoFocus,
}: SearchFieldProps): ReactNode => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        controlStyles.frame,
        styles.frame,
        styles.gutters,
        isFocused && controlStyles.focused,
      ]}
    >
      <Icon icon={Search} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={commonMessages.search.clearField}
          color="textSecondary"
          size={18}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: 2,
  },
  gutters: { marginHorizontal: spacing.gutter, marginTop: 16, marginBottom: 4 },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
});
