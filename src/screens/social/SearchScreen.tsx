import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyView } from '../../components/common/EmptyView';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { RelatedUserRow } from '../../components/social/RelatedUserRow';
import { RemoteList } from '../../components/social/RemoteList';
import { SearchField } from '../../components/social/SearchField';
import { useUserSearch } from '../../hooks/social/useUsers';
import { useViewer } from '../../hooks/social/useViewer';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { spacing } from '../../theme/tokens';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { nickname } = useViewer();
  const [text, setText] = useState('');
  // People copy nicknames from places that put an @ before them.
  const query = useDebouncedValue(text.trim().replace(/^@/, ''));
  const results = useUserSearch(query);

  return (
    <Screen isScrollable={false} header={<NavigationBar title={t('social.search.title')} />}>
      <SearchField value={text} onChange={setText} />
      {query === '' ? (
        <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.prompt}>
          <EmptyView
            icon="people-outline"
            title={t('social.search.prompt.title')}
            message={t('social.search.prompt.message', { nickname })}
          />
        </ScrollView>
      ) : (
        <RemoteList
          list={results}
          keyExtractor={(user) => user.id}
          renderItem={({ item }) => <RelatedUserRow user={item} />}
          errorTitle={t('social.search.error')}
          empty={
            <EmptyView
              icon="search-outline"
              title={t('social.search.empty.title')}
              message={t('social.search.empty.message', { query })}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ prompt: { flexGrow: 1, paddingHorizontal: spacing.gutter } });
