import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EdgeFade } from '../../components/common/EdgeFade';
import { InlineMessage } from '../../components/common/InlineMessage';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { CarPicker } from '../../components/record/CarPicker';
import { GpsStatus } from '../../components/record/GpsStatus';
import { LastDrive } from '../../components/record/LastDrive';
import { RecordNotice } from '../../components/record/RecordNotice';
import { StartButton } from '../../components/record/StartButton';
import { WeekSummaryCard } from '../../components/record/WeekSummaryCard';
import { ContourBackdrop } from '../../components/route/ContourBackdrop';
import { useCarChoice } from '../../hooks/record/useCarChoice';
import { useHasUnsavedRecording } from '../../hooks/record/useHasUnsavedRecording';
import { useRecordingService, useRecordingState } from '../../hooks/record/useRecording';
import { useDevice } from '../../hooks/useDevice';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function RecordScreen({ navigation }: ScreenProps<'Record'>): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const service = useRecordingService();
  const hasRecording = useHasUnsavedRecording();
  const isStarting = useRecordingState(({ phase }) => phase === 'starting');
  const { access, problem, refreshAccess, requestAccess } = useLocationAccess();
  const carChoice = useCarChoice();
  const openRecording = useCallback(() => navigation.navigate('Recording'), [navigation]);

  useFocusEffect(useCallback(() => void refreshAccess(), [refreshAccess]));

  // This covers Start, and also a launch that finds an unsaved drive.
  useEffect(() => {
    if (hasRecording) openRecording();
  }, [hasRecording, openRecording]);

  async function startRecording() {
    if (hasRecording) return openRecording();
    const remainingProblem = await requestAccess();
    if (remainingProblem) return navigation.navigate('LocationAccess');
    haptics.playFeedback('heavy');
    await service.start(carChoice.carId);
  }

  const header = (
    <View style={styles.header}>
      <Logo />
      <GpsStatus
        access={access}
        problem={problem}
        onProblemPress={() => navigation.navigate('LocationAccess')}
      />
    </View>
  );

  return (
    <Screen header={header} contentStyle={styles.content}>
      <RecordNotice onReview={openRecording} />
      <View style={styles.hero}>
        <ContourBackdrop />
        <EdgeFade edge="top" height="20%" />
        <EdgeFade edge="bottom" height="25%" />
        <CarPicker
          choice={carChoice}
          onAddCar={() => navigation.navigate('CarForm')}
          onUpgrade={() => navigation.navigate('Paywall')}
        />
        <StartButton isStarting={isStarting} onPress={startRecording} />
        <InlineMessage icon="shield-checkmark-outline" text={t('record.safety')} />
      </View>
      <WeekSummaryCard onPress={() => navigation.navigate('Insights')} />
      <LastDrive />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 60,
    paddingHorizontal: spacing.gutter,
  },
  content: { paddingBottom: spacing.md },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
