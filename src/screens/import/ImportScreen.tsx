import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { InlineMessage } from '../../components/common/InlineMessage';
import { NavigationBar } from '../../components/common/NavigationBar';
import { PillButton } from '../../components/common/PillButton';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ImportIntroduction } from '../../components/import/ImportIntroduction';
import { ImportRow } from '../../components/import/ImportRow';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useImport } from '../../hooks/useImport';
import type { ScreenProps } from '../../navigation/routes';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const { items, importedCount, phase, pickFiles, cancelImport } = useImport();
  const isImporting = phase === 'importing';
  const hasItems = items.length > 0;
  const { sheetProps } = useDiscardGuard(isImporting);
  const openDrive = useCallback(
    (driveId: string) => navigation.navigate('DriveDetail', { driveId }),
    [navigation],
  );

  function handleChoose() {
    // A question about leaving may remain from an import that ended before it was answered.
    sheetProps.onClose();
    void pickFiles();
  }

  const footer = isImporting ? (
    <PillButton variant="secondary" label={t('gpxImport.stop')} onPress={cancelImport} />
  ) : (
    <>
      {phase === 'pickerFailed' && (
        <InlineMessage tone="error" text={t('gpxImport.pickerFailed')} />
      )}
      {hasItems && <PillButton label={t('common.done')} onPress={() => navigation.goBack()} />}
      <PillButton
        variant={hasItems ? 'secondary' : 'primary'}
        label={t(hasItems ? 'gpxImport.chooseMore' : 'gpxImport.choose')}
        isLoading={phase === 'picking'}
        onPress={handleChoose}
      />
    </>
  );

  return (
    <Screen header={<NavigationBar title={t('gpxImport.title')} />} footer={footer}>
      {hasItems ? (
        <>
          <SectionHeader
            title={t('gpxImport.summary', { imported: importedCount, count: items.length })}
          />
          <RowGroup>
            {items.map((item) => (
              <ImportRow key={item.id} item={item} onOpenDrive={openDrive} />
            ))}
          </RowGroup>
        </>
      ) : (
        <ImportIntroduction />
      )}
      <ConfirmSheet
        isOpen={sheetProps.isOpen && isImporting}
        onClose={sheetProps.onClose}
        onConfirm={sheetProps.onDiscard}
        icon="stop-circle-outline"
        title={t('gpxImport.leave.title')}
        message={t('gpxImport.leave.message')}
        confirmLabel={t('gpxImport.leave.confirm')}
        cancelLabel={t('gpxImport.leave.cancel')}
      />
    </Screen>
  );
}
