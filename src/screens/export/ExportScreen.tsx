import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { EmptyView } from '../../components/common/EmptyView';
import { InlineMessage } from '../../components/common/InlineMessage';
import { NavigationBar } from '../../components/common/NavigationBar';
import { PillButton } from '../../components/common/PillButton';
import { Screen } from '../../components/common/Screen';
import { ExportFailureView } from '../../components/export/ExportFailureView';
import { ExportFileView } from '../../components/export/ExportFileView';
import { ExportIntroduction } from '../../components/export/ExportIntroduction';
import { ExportProgressView } from '../../components/export/ExportProgressView';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useExport } from '../../hooks/useExport';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const { canExport } = useEntitlements();
  const isOnline = useIsOnline();
  const { state, startExport, cancelExport, shareFile } = useExport();
  const isRunning = state.status === 'running';
  const { sheetProps } = useDiscardGuard(isRunning);

  function handleStart() {
    // A question about leaving may remain from a run that ended before it was answered.
    sheetProps.onClose();
    void startExport();
  }

  function renderContent() {
    if (state.status === 'running') return <ExportProgressView progress={state.progress} />;
    if (state.status === 'finished') return <ExportFileView file={state.file} />;
    if (!canExport) {
      return (
        <EmptyView
          icon="lock-closed-outline"
          title={t('dataExport.locked.title')}
          message={t('dataExport.locked.message')}
          action={{
            label: t('common.seePro'),
            onPress: () => navigation.navigate('Paywall'),
          }}
        />
      );
    }
    if (state.status === 'idle') return <ExportIntroduction />;
    return (
      <ExportFailureView
        failure={state.failure}
        onOpenDrive={(driveId) => navigation.navigate('DriveDetail', { driveId })}
      />
    );
  }

  function renderFooter() {
    if (state.status === 'running') {
      return <PillButton variant="secondary" label={t('common.cancel')} onPress={cancelExport} />;
    }
    if (state.status === 'finished') {
      return (
        <>
          {state.hasShareFailed && (
            <InlineMessage tone="error" text={t('dataExport.finished.shareFailed')} />
          )}
          <PillButton
            icon="share-outline"
            label={t('dataExport.finished.share')}
            isLoading={state.isSharing}
            onPress={() => void shareFile(state.file)}
          />
          <PillButton
            variant="secondary"
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        </>
      );
    }
    if (!canExport) return null;
    return (
      <>
        {!isOnline && <InlineMessage icon="cloud-offline-outline" text={t('dataExport.offline')} />}
        <PillButton
          label={t(state.status === 'failed' ? 'common.tryAgain' : 'dataExport.start')}
          isDisabled={!isOnline}
          onPress={handleStart}
        />
      </>
    );
  }

  return (
    <Screen header={<NavigationBar title={t('dataExport.title')} />} footer={renderFooter()}>
      {renderContent()}
      <ConfirmSheet
        isOpen={sheetProps.isOpen && isRunning}
        onClose={sheetProps.onClose}
        onConfirm={sheetProps.onDiscard}
        icon="stop-circle-outline"
        title={t('dataExport.leave.title')}
        message={t('dataExport.leave.message')}
        confirmLabel={t('dataExport.leave.confirm')}
        cancelLabel={t('dataExport.leave.cancel')}
      />
    </Screen>
  );
}
