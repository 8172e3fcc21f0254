import { useMemo } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { ListScreen } from './ListScreen';
import { styles } from './styles';
import { SectionHeading } from '../SectionHeading/SectionHeading';

function flattenSections(sections) {
  return sections.flatMap(({ title, items }) => [
    { type: 'heading', key: `heading:${title}`, title },
    ...items.map((item, index) => ({
      type: 'item',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

/**
 * A ListScreen of `sections`, `[{ title, items }]`, whose items have an `id`. `renderItem(item)` returns a row of
 * the section's card or, with `hasItemCards`, a card of its own.
 */
export function SectionListScreen({ sections, renderItem, hasItemCards, listProps, ...screenProps }) {
  const rows = useMemo(() => flattenSections(sections), [sections]);

  function renderRow({ item: row, index }) {
    if (row.type === 'heading') {
      return (
        <SectionHeading
          title={row.title}
          style={[styles.sectionHeading, index === 0 && styles.firstSectionHeading]}
        />
      );
    }
    if (hasItemCards) return <View style={!row.isLast && styles.itemCard}>{renderItem(row.item)}</View>;
    return (
      <View
        style={[
          styles.sectionRow,
          row.isFirst && styles.firstSectionRow,
          row.isLast && styles.lastSectionRow,
        ]}
      >
        {!row.isFirst && <Divider style={styles.sectionDivider} />}
        {renderItem(row.item)}
      </View>
    );
  }

  return (
    <ListScreen
      items={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      listProps={{ getItemType: getRowType, ...listProps }}
      {...screenProps}
    />
  );
}
