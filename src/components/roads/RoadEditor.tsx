import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { MIN_ROAD_LENGTH_M } from '../../analysis/roads/buildRoad';
import type { DistanceRange, Track } from '../../analysis/types';
import { useRoadNameForm } from '../../hooks/roads/useRoadNameForm';
import { useRoadRange } from '../../hooks/roads/useRoadRange';
import { useCreateRoad } from '../../hooks/roads/useRoads';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDevice } from '../../hooks/useDevice';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { Drive } from '../../models/drive';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { DiscardSheet } from '../common/DiscardSheet';
import { PillButton } from '../common/PillButton';
import { StatusBanner } from '../common/StatusBanner';
import { RangeControls } from './RangeControls';
import { RangeMap } from './RangeMap';
import { RoadNameField } from './RoadNameField';

export const MIN_MAP_HEIGHT = 170;

interface RoadEditorProps {
  drive: Drive;
  track: Track;
  initialRange: DistanceRange;
  onSaved: (roadId: string) => void;
}

/** The map and the form below it. With the keyboard open, the name and the button have priority. */
export function RoadEditor({ drive, track, initialRange, onSaved }: RoadEditorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormatters();
  const { crypto, haptics } = useDevice();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [roadId] = useState(() => crypto.createUuid());
  const selection = useRoadRange(track, initialRange);
  const { control, handleSubmit, formState } = useRoadNameForm();
  const guard = useDiscardGuard(formState.isDirty || selection.isEdited);
  const createRoad = useCreateRoad();

  function handleSaved() {
    haptics.playFeedback('success');
    guard.allowLeaving();
    onSaved(roadId);
  }

  const saveRoad = handleSubmit(({ name }) =>
    createRoad.mutate(
      { id: roadId, name, driveId: drive.id, range: selection.range },
      { onSuccess: handleSaved },
    ),
  );

  return (
    <>
      <View style={[styles.map, !isKeyboardVisible && { minHeight: MIN_MAP_HEIGHT }]}>
        <RangeMap polyline={drive.polyline} selection={selection} />
        {/* Over the map, so that the slider does not move under the finger. */}
        {selection.problem && (
          <StatusBanner
            tone="error"
            title={t(`roads.editor.problem.${selection.problem}.title`)}
            message={t(`roads.editor.problem.${selection.problem}.message`, {
              distance: format.distance(MIN_ROAD_LENGTH_M).text,
            })}
            style={styles.problem}
          />
        )}
      </View>
      <View
        style={[
          styles.panel,
          { paddingBottom: Math.max(isKeyboardVisible ? 0 : bottomInset, spacing.md) },
        ]}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.form}
        >
          {!isKeyboardVisible && <RangeControls track={track} selection={selection} />}
          <RoadNameField control={control} hasSaveFailed={createRoad.isError} />
        </ScrollView>
        <PillButton
          label={t('roads.editor.save')}
          isDisabled={selection.problem !== null}
          isLoading={createRoad.isPending}
          onPress={() => void saveRoad()}
          style={styles.button}
        />
      </View>
      <DiscardSheet {...guard.sheetProps} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden' },
  problem: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  form: { gap: spacing.lg, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
  button: { marginTop: spacing.sm, marginHorizontal: spacing.gutter },
}));
