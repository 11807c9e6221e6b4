import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRoadNameForm } from '../../hooks/roads/useRoadNameForm';
import { useRenameRoad } from '../../hooks/roads/useRoads';
import type { Road } from '../../models/road';
import { spacing } from '../../theme/tokens';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { RoadNameField } from './RoadNameField';

/** Open for as long as it is mounted, so that each edit starts from the saved name. */
export function RenameRoadSheet({ road, onClose }: { road: Road; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const renameRoad = useRenameRoad(road.id);
  const { control, handleSubmit, formState, setFocus } = useRoadNameForm(road.name);
  const saveName = () =>
    void handleSubmit(({ name }) => renameRoad.mutate(name, { onSuccess: onClose }))();

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('roads.detail.rename')}
      onOpened={() => setFocus('name')}
      hasUnsavedText={formState.isDirty}
    >
      <RoadNameField control={control} hasSaveFailed={renameRoad.isError} onSubmit={saveName} />
      <PillButton
        label={t('common.save')}
        isLoading={renameRoad.isPending}
        onPress={saveName}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.xxl } });
