import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ContentColumn, Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { HeaderButton } from '@/components/header/HeaderButton';
import { HeaderSurface } from '@/components/header/HeaderSurface';
import { goBack } from '@/components/header/NavigationBar';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useSearch } from '@/hooks/useSearch';
import { getSearchTerms } from '@/utils/searchText';

import { RecentRecords } from './RecentRecords';
import { SearchResults } from './SearchResults';

export function SearchScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const hasTerms = getSearchTerms(search.text).length > 0;

  return (
    <Screen>
      <HeaderSurface>
        <View style={styles.bar}>
          <HeaderButton label={t('common.back')} icon="arrow-back" onPress={goBack} />
          <View style={styles.field}>
            <SearchField label={t('search.label')} search={search} autoFocus />
          </View>
        </View>
      </HeaderSurface>
      <SyncBanner />
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ContentColumn>
          {hasTerms ? <SearchResults search={search} /> : <RecentRecords />}
        </ContentColumn>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { marginLeft: -2, flexDirection: 'row', alignItems: 'center', gap: 6 },
  field: { flex: 1 },
  // The content does not grow, so that an empty state stays above the keyboard.
  content: { flexGrow: 0 },
});
