import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { RemoteState } from '../../hooks/social/useRemoteQuery';
import { spacing } from '../../theme/tokens';
import { EmptyView } from '../common/EmptyView';
import { ErrorView } from '../common/ErrorView';
import { SlowNotice } from '../common/SlowNotice';
import { UserRowPlaceholders } from './UserRowPlaceholders';

export interface RemoteFallbackProps {
  state: RemoteState;
  errorTitle: string;
  /** Shown for a 404. Without it, a 404 is an ordinary error. */
  unavailable?: { title: string; message: string };
  placeholder?: ReactNode;
}

/** Fills a non-scrolling Screen while its data is loading, failed or unavailable. */
export function RemoteFallback({
  state: { status, refresh },
  errorTitle,
  unavailable,
  placeholder = <UserRowPlaceholders />,
}: RemoteFallbackProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retry = () => void refresh();

  function renderContent() {
    if (status === 'loading') return placeholder;
    if (status === 'unavailable' && unavailable) {
      const action = { label: t('common.goBack'), onPress: navigation.goBack };
      return <EmptyView icon="eye-off-outline" {...unavailable} action={action} />;
    }
    return <ErrorView title={errorTitle} onRetry={retry} />;
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {renderContent()}
      </ScrollView>
      {status === 'loading' && <SlowNotice onRetry={retry} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: spacing.gutter } });
