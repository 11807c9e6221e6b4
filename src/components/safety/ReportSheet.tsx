import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBlockUser, useCreateReport } from '../../hooks/social/useSafety';
import type { SafetyTarget } from '../../hooks/social/useSafetySheet';
import { useRequestErrorMessage } from '../../hooks/useRequestErrorMessage';
import { useShowSnackbar } from '../../hooks/useSnackbar';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { PressableScale } from '../common/PressableScale';
import { Sheet } from '../common/Sheet';
import { UserAvatar } from '../social/UserAvatar';
import { type ReportFields, ReportForm } from './ReportForm';

interface ReportSheetProps {
  target: SafetyTarget;
  onClose: () => void;
}

function BlockRow({ nickname, onPress }: { nickname: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <Divider style={styles.divider} />
      <PressableScale
        accessibilityLabel={t('safety.block.action', { nickname })}
        accessibilityHint={t('safety.block.description')}
        onPress={onPress}
        style={styles.blockRow}
      >
        <IconCircle name="ban" color="red" />
        <View style={styles.blockText}>
          <AppText variant="strong" color="red">
            {t('safety.block.action', { nickname })}
          </AppText>
          <AppText variant="caption">{t('safety.block.description')}</AppText>
        </View>
        <Icon name="chevron-forward" size={16} color="mutedText" />
      </PressableScale>
    </>
  );
}

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const createReport = useCreateReport();
  const blockUser = useBlockUser();
  const reportError = useRequestErrorMessage(createReport.error);
  const blockError = useRequestErrorMessage(blockUser.error);
  const [hasNote, setHasNote] = useState(false);
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const { targetType, targetId, user, onHidden } = target;
  const { nickname } = user;

  function handleReportSent() {
    onClose();
    showSnackbar({ icon: 'checkmark-circle', message: t(`safety.report.sent.${targetType}`) });
    // A reported user stays visible until blocked.
    if (targetType !== 'user') onHidden?.();
  }

  function handleBlocked() {
    onClose();
    showSnackbar({ icon: 'ban', message: t('safety.block.done', { nickname }) });
    onHidden?.();
  }

  function sendReport(fields: ReportFields) {
    createReport.mutate({ targetType, targetId, ...fields }, { onSuccess: handleReportSent });
  }

  return (
    <>
      <Sheet
        isOpen
        onClose={onClose}
        title={t(`safety.report.title.${targetType}`, { nickname })}
        subtitle={t('safety.report.subtitle', { nickname })}
        leading={<UserAvatar user={user} size={44} />}
        hasUnsavedText={hasNote}
      >
        <ReportForm
          isSending={createReport.isPending}
          error={reportError}
          onHasNoteChange={setHasNote}
          onSubmit={sendReport}
        />
        {!target.isBlocked && (
          <BlockRow nickname={nickname} onPress={() => setIsConfirmingBlock(true)} />
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingBlock}
        icon="ban"
        title={t('safety.block.title', { nickname })}
        message={t('safety.block.message')}
        confirmLabel={t('safety.block.confirm')}
        isLoading={blockUser.isPending}
        error={blockError}
        onClose={() => setIsConfirmingBlock(false)}
        onConfirm={() => blockUser.mutate(user.id, { onSuccess: handleBlocked })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: spacing.lg },
  blockRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  blockText: { flex: 1 },
});
