import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FloatingBar } from '../../components/common/FloatingBar';
import { PillButton } from '../../components/common/PillButton';
import { Screen } from '../../components/common/Screen';
import { Explanation } from '../../components/record/Explanation';
import { LocationArtwork } from '../../components/record/LocationArtwork';
import { LocationSteps } from '../../components/record/LocationSteps';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import type { ScreenProps } from '../../navigation/routes';

/** Explains what keeps the app from recording, and closes by itself once that is fixed. */
export function LocationAccessScreen({ navigation }: ScreenProps<'LocationAccess'>): ReactNode {
  const { t } = useTranslation();
  const { access, problem, requestAccess, openSettings } = useLocationAccess();
  const isFixed = access !== null && problem === null;

  useEffect(() => {
    if (isFixed) navigation.goBack();
  }, [isFixed, navigation]);

  if (!problem) return <Screen>{null}</Screen>;

  const canShowDialog = problem === 'undetermined';
  const footer = (
    <>
      <PillButton
        label={t(canShowDialog ? 'record.access.allow' : 'record.access.openSettings')}
        onPress={canShowDialog ? requestAccess : openSettings}
      />
      <PillButton
        label={t('common.notNow')}
        variant="ghost"
        size="medium"
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <View style={styles.screen}>
      <Screen isEdgeToEdge footer={footer}>
        <LocationArtwork isCrossedOut={problem === 'denied' || problem === 'servicesOff'} />
        <Explanation
          title={t(`record.access.${problem}.title`)}
          message={t(`record.access.${problem}.message`)}
        />
        <LocationSteps problem={problem} />
      </Screen>
      <FloatingBar backIcon="close" />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
