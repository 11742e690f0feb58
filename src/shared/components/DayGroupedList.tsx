import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';
import { CardSegment } from './Card';
import { Section } from './Section';

interface DayGroupedListProps<Item> {
  /** In descending order of `ts`. */
  items: Item[];
  renderItem(item: Item): ReactNode;
  onEndReached(): void;
}

function groupByDay<Item extends { ts: number }>(items: Item[]) {
  const sections: { key: string; dayMs: number; data: Item[] }[] = [];
  for (const item of items) {
    const dayMs = startOfDay(item.ts).getTime();
    const lastSection = sections.at(-1);
    if (lastSection?.dayMs === dayMs) {
      lastSection.data.push(item);
    } else {
      sections.push({ key: String(dayMs), dayMs, data: [item] });
    }
  }
  return sections;
}

export function DayGroupedList<Item extends { id: string; ts: number }>({
  items,
  renderItem,
  onEndReached,
}: DayGroupedListProps<Item>) {
  const { formatDay } = useFormatters();
  const sections = useMemo(() => groupByDay(items), [items]);
  return (
    <SectionList
      sections={sections}
      keyExtractor={item => item.id}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      renderSectionHeader={({ section }) => (
        <View style={styles.header}>
          <Section title={formatDay(section.dayMs)} />
        </View>
      )}
      renderSectionFooter={() => <View style={styles.footer} />}
      renderItem={({ item, index, section }) => (
        <CardSegment index={index} itemCount={section.data.length}>
          {renderItem(item)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  footer: { height: spacing.lg },
});
