import { useState } from 'react';
import { View } from 'react-native';
import type { AppIconName } from '../../components/AppIcon';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import SearchField from '../../components/SearchField';
import { filterBySearch } from '../../utils/filterBySearch';

const MAX_VISIBLE_COUNT = 30;

export interface PickerItem<Value> {
  key: string | number;
  value: Value;
  title: string;
  subtitle?: string;
  icon?: AppIconName;
}

interface PickerListProps<Value> {
  items: readonly PickerItem<Value>[];
  selectedKey: string | number;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export default function PickerList<Value>({
  items,
  selectedKey,
  onSelect,
  onClose,
}: PickerListProps<Value>) {
  const [searchText, setSearchText] = useState('');
  const matches = filterBySearch(
    items,
    searchText,
    ({ title, subtitle = '' }) => `${title} ${subtitle}`,
  );
  return (
    <>
      {items.length > MAX_VISIBLE_COUNT && (
        <SearchField
          label="Search"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <View>
        {matches
          .slice(0, MAX_VISIBLE_COUNT)
          .map(({ key, value, ...rowProps }) => (
            <ListRow
              key={key}
              {...rowProps}
              isSelected={key === selectedKey}
              onPress={() => {
                onClose();
                if (key !== selectedKey) {
                  onSelect(value);
                }
              }}
            />
          ))}
      </View>
      {(matches.length === 0 || matches.length > MAX_VISIBLE_COUNT) && (
        <AppText variant="hint" color="onSurfaceVariant" isCentered>
          {matches.length === 0 ? 'Nothing matches.' : 'Search to find others.'}
        </AppText>
      )}
    </>
  );
}
