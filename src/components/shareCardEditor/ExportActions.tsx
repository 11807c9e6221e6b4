import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardDestination } from '../../hooks/shareCard/useCardExport';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme/tokens';
import { PillButton } from '../common/PillButton';

interface ExportActionsProps {
  isLocked: boolean;
  isDisabled: boolean;
  activeDestination: CardDestination | undefined;
  onExport: (destination: CardDestination) => void;
}

export function ExportActions({
  isLocked,
  isDisabled,
  activeDestination,
  onExport,
}: ExportActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();

  if (isLocked) {
    return (
      <PillButton
        label={t('shareCard.unlock')}
        icon="lock-open-outline"
        size="medium"
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }

  return (
    <View style={styles.row}>
      <PillButton
        label={t(isNarrow ? 'common.save' : 'shareCard.save')}
        accessibilityLabel={t('shareCard.save')}
        icon="download-outline"
        variant="secondary"
        size="medium"
        isDisabled={isDisabled}
        isLoading={activeDestination === 'library'}
        onPress={() => onExport('library')}
        style={styles.button}
      />
      <PillButton
        label={t('shareCard.share')}
        icon="share-outline"
        size="medium"
        isDisabled={isDisabled}
        isLoading={activeDestination === 'shareSheet'}
        onPress={() => onExport('shareSheet')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
