import type { ComponentProps, ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CarFormState } from '../../hooks/garage/useCarForm';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';
import type { CarFormProblem } from '../../utils/carFormSchema';
import { AppText } from '../common/AppText';
import { InlineMessage } from '../common/InlineMessage';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import { CarPhotoField } from './CarPhotoField';

const DRIVETRAINS = ['fwd', 'rwd', 'awd'] as const;

type TextFieldName = 'make' | 'model' | 'year' | 'powerKw';

interface CarTextFieldProps extends ComponentProps<typeof TextField> {
  state: CarFormState;
  name: TextFieldName;
  /** The field that the return key moves to. */
  nextName?: TextFieldName;
}

function CarTextField({ state, name, nextName, ...fieldProps }: CarTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { form, limits } = state;

  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={
            error && t(`garage.form.problems.${error.message as CarFormProblem}`, { ...limits })
          }
          placeholder={t(`garage.form.examples.${name}`)}
          autoCorrect={false}
          returnKeyType={nextName ? 'next' : 'done'}
          submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => nextName && form.setFocus(nextName)}
          containerStyle={styles.field}
        />
      )}
    />
  );
}

/** The fields only: the screen provides the save button, which calls `state.submit`. */
export function CarForm({ state }: { state: CarFormState }): ReactNode {
  const { t } = useTranslation();
  const units = useSettings((settings) => settings.units);
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <View style={styles.form}>
      {!isKeyboardVisible && <CarPhotoField photo={state.photo} />}
      <View style={styles.row}>
        <CarTextField
          state={state}
          name="make"
          nextName="model"
          label={t('garage.form.make')}
          autoCapitalize="words"
        />
        <CarTextField
          state={state}
          name="model"
          nextName="year"
          label={t('garage.form.model')}
          autoCapitalize="words"
        />
      </View>
      <View style={styles.row}>
        <CarTextField
          state={state}
          name="year"
          nextName="powerKw"
          label={t('garage.form.year')}
          inputMode="numeric"
        />
        <CarTextField
          state={state}
          name="powerKw"
          label={t('garage.form.power')}
          suffix={t(`common.units.${units}.power`)}
          inputMode="decimal"
        />
      </View>
      <View style={styles.drivetrain}>
        <AppText aria-hidden variant="label">
          {t('garage.form.drivetrain')}
        </AppText>
        <Controller
          control={state.form.control}
          name="drivetrain"
          render={({ field }) => (
            <SegmentedControl
              accessibilityLabel={t('garage.form.drivetrain')}
              options={DRIVETRAINS.map((value) => ({
                value,
                label: t(`garage.drivetrain.${value}`),
              }))}
              value={field.value}
              // The field is optional, so a second tap clears it.
              onChange={(value) => field.onChange(value === field.value ? null : value)}
            />
          )}
        />
      </View>
      {state.errorMessage && <InlineMessage tone="error" text={state.errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xl },
  row: { flexDirection: 'row', gap: spacing.xl },
  field: { flex: 1 },
  drivetrain: { gap: spacing.sm },
});
