import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DiscardSheet } from '../../components/common/DiscardSheet';
import { EmptyView } from '../../components/common/EmptyView';
import { NavigationBar } from '../../components/common/NavigationBar';
import { PillButton } from '../../components/common/PillButton';
import { Screen } from '../../components/common/Screen';
import { CarForm } from '../../components/garage/CarForm';
import { useCarForm } from '../../hooks/garage/useCarForm';
import { type CarWithPhoto, useCar, useCars } from '../../hooks/useCars';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

interface CarEditorProps {
  car: CarWithPhoto | null;
  header: ReactNode;
  onSaved(): void;
}

function CarEditor({ car, header, onSaved }: CarEditorProps): ReactNode {
  const { t } = useTranslation();
  const state = useCarForm({ car, onSaved: handleSaved });
  const guard = useDiscardGuard(state.isDirty);

  function handleSaved() {
    guard.allowLeaving();
    onSaved();
  }

  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={
        <PillButton
          label={t('garage.form.save')}
          isLoading={state.isSaving}
          onPress={state.submit}
        />
      }
    >
      <CarForm state={state} />
      <DiscardSheet {...guard.sheetProps} />
    </Screen>
  );
}

export function CarFormScreen({ navigation, route }: ScreenProps<'CarForm'>): ReactNode {
  const { t } = useTranslation();
  const carId = route.params?.carId ?? null;
  const car = useCar(carId);
  const { isPending } = useCars();
  const title = t(carId ? 'garage.form.editTitle' : 'garage.form.addTitle');
  const header = <NavigationBar title={title} backIcon="close" />;

  if (carId === null || car) {
    return <CarEditor car={car} header={header} onSaved={() => navigation.goBack()} />;
  }
  return (
    <Screen header={header}>
      {!isPending && (
        <EmptyView
          icon="car-sport-outline"
          title={t('garage.form.missingTitle')}
          message={t('garage.form.missingMessage')}
          action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
});
