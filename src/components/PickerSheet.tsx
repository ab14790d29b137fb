import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { normalizeSearchText } from '../domain/text';
import { BottomSheet } from './BottomSheet';
import { EmptyState } from './EmptyState';
import { ListRow, type ListRowProps } from './ListRow';
import { useStyles } from './PickerSheet.styles';
import { SearchField } from './SearchField';

export interface PickerOption<Value>
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'appearance'> {
  value: Value;
}

interface OptionListProps<Value> {
  options: readonly PickerOption<Value>[];
  selectedValue?: Value;
  onSelect(value: Value): void;
}

/** Lists with more options than this get a search field. */
const MAX_UNSEARCHED_OPTION_COUNT = 8;

function renderOption<Value>(
  { value, ...rowProps }: PickerOption<Value>,
  { selectedValue, onSelect }: OptionListProps<Value>,
) {
  return (
    <ListRow {...rowProps} isSelected={value === selectedValue} onPress={() => onSelect(value)} />
  );
}

function SearchableOptionList<Value>(props: OptionListProps<Value>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeSearchText(searchText);
  const matchingOptions = props.options.filter(({ title, subtitle = '' }) =>
    normalizeSearchText(`${title} ${subtitle}`).includes(searchTerm),
  );
  return (
    <View style={styles.container}>
      <View style={styles.search}>
        <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <FlashList
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => renderOption(item, props)}
        ListEmptyComponent={<EmptyState icon="magnify" message={t('common.noMatches')} />}
      />
    </View>
  );
}

export interface PickerSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  /** Also called after a selection. */
  onDismiss(): void;
}

export function PickerSheet<Value>({
  title,
  onDismiss,
  onSelect,
  ...props
}: PickerSheetProps<Value>) {
  const listProps = {
    ...props,
    onSelect(value: Value) {
      onDismiss();
      onSelect(value);
    },
  };
  const isSearchable = props.options.length > MAX_UNSEARCHED_OPTION_COUNT;
  return (
    <BottomSheet title={title} layout={isSearchable ? 'list' : 'rows'} onDismiss={onDismiss}>
      {isSearchable ? (
        <SearchableOptionList {...listProps} />
      ) : (
        props.options.map(option => (
          <View key={String(option.value)}>{renderOption(option, listProps)}</View>
        ))
      )}
    </BottomSheet>
  );
}
