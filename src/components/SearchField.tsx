import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from './Field.styles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.searchBox}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('common.clear')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
