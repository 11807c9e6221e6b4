import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDriveEditor } from '../../hooks/useDriveEditor';
import { useFormatters } from '../../hooks/useFormatters';
import type { Drive } from '../../models/drive';
import { FREE_DRIVE_HISTORY_LIMIT } from '../../services/entitlements/entitlements';
import { spacing } from '../../theme/tokens';
import { EmptyView } from '../common/EmptyView';
import { InlineMessage } from '../common/InlineMessage';
import { MenuRow } from '../common/MenuRow';
import { NavigationBar } from '../common/NavigationBar';
import { RowGroup } from '../common/RowGroup';
import { Screen } from '../common/Screen';
import { DeleteDriveSheet } from './DeleteDriveSheet';
import { DriveNotices } from './DriveNotices';

/** A drive beyond the free history. Its owner can still make it private or delete it. */
export function LockedDrive({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const navigation = useNavigation();
  const saveChanges = useDriveEditor(drive.id);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const isPrivate = drive.audience === 'private';

  return (
    <Screen
      header={
        <NavigationBar
          title={format.driveTitle(drive)}
          subtitle={format.date(drive.startedAt, drive.timeZone)}
        />
      }
    >
      <EmptyView
        icon="lock-closed"
        title={t('drives.locked.title')}
        message={t('drives.locked.message', { limit: FREE_DRIVE_HISTORY_LIMIT })}
        action={{ label: t('common.seePro'), onPress: () => navigation.navigate('Paywall') }}
      />
      <View style={styles.management}>
        <DriveNotices drive={drive} />
        {isPrivate && (
          <InlineMessage icon="lock-closed-outline" text={t('drives.locked.isPrivate')} />
        )}
        <RowGroup>
          {!isPrivate && (
            <MenuRow
              icon="lock-closed-outline"
              label={t('drives.locked.makePrivate')}
              description={t('drives.locked.audience', {
                audience: t(`common.audience.${drive.audience}.title`),
              })}
              hasChevron={false}
              onPress={() => saveChanges({ audience: 'private' })}
            />
          )}
          <MenuRow
            icon="trash-outline"
            label={t('drives.detail.delete')}
            isDestructive
            hasChevron={false}
            onPress={() => setIsDeleteOpen(true)}
          />
        </RowGroup>
      </View>
      <DeleteDriveSheet
        driveId={drive.id}
        isOpen={isDeleteOpen}
        onClose={() => setIsDeleteOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ management: { gap: spacing.md } });
