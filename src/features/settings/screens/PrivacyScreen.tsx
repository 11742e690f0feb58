import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { CardSegment, RowGroup } from '../../../shared/components/Card';
import { Column } from '../../../shared/components/Layout';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { spacing } from '../../../shared/constants/theme';
import licenses from '../licenses.json';

const TOPICS = [
  { name: 'location', icon: 'map-marker-account' },
  { name: 'retention', icon: 'history' },
  { name: 'operator', icon: 'headset' },
  { name: 'maps', icon: 'map-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')} isScrollable={false}>
      <FlatList
        data={licenses}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <RowGroup>
              {TOPICS.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  title={t(`privacy.${name}.title`)}
                  subtitle={t(`privacy.${name}.body`)}
                />
              ))}
            </RowGroup>
            <Section title={t('privacy.licenses')} />
          </Column>
        }
        renderItem={({ item, index }) => (
          <CardSegment index={index} itemCount={licenses.length}>
            <ListRow
              title={item.name}
              subtitle={[item.license, item.copyright]
                .filter(Boolean)
                .join(' · ')}
            />
          </CardSegment>
        )}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  list: { paddingBottom: spacing.lg },
});
