import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CarFields } from '../../models/car';
import { canAddCar } from '../../services/entitlements/entitlements';
import {
  type CarFormLimits,
  type CarFormValues,
  createCarFormSchema,
  getCarFormLimits,
  toCarFormValues,
} from '../../utils/carFormSchema';
import { pickFields } from '../../utils/pickFields';
import type { CarWithPhoto } from '../useCars';
import { useAccountServices } from '../useServices';
import { useSettings } from '../useSettings';
import { type CarPhotoDraft, useCarPhotoDraft } from './useCarPhotoDraft';

interface CarFormOptions {
  /** The car to edit. Without one, the form adds a car. */
  car?: CarWithPhoto | null;
  onSaved(carId: string): void;
}

export interface CarFormState {
  form: UseFormReturn<CarFormValues, unknown, CarFields>;
  limits: CarFormLimits;
  photo: CarPhotoDraft;
  isDirty: boolean;
  isSaving: boolean;
  errorMessage: string | null;
  submit(): void;
}

class CarLimitError extends Error {}

/** The state behind a CarForm. Saving works offline. */
export function useCarForm({ car = null, onSaved }: CarFormOptions): CarFormState {
  const { t } = useTranslation();
  const { cars, carPhotos, profile, device } = useAccountServices();
  const units = useSettings((settings) => settings.units);
  const [limits] = useState(() => getCarFormLimits(units, device.clock.getTimeMs()));
  const photo = useCarPhotoDraft(car?.photoUri ?? null);
  const form = useForm({
    resolver: zodResolver(createCarFormSchema(units, limits)),
    defaultValues: toCarFormValues(car, units),
  });
  const { isDirty, dirtyFields } = form.formState;
  // When the photo fails to save, the next attempt must not add the car again.
  const createdCarId = useRef<string | null>(null);

  async function saveFields(fields: CarFields): Promise<string> {
    const carId = car?.id ?? createdCarId.current;
    if (carId) {
      // Untouched fields are left out, so they cannot undo an edit from another phone.
      const editedNames = Object.keys(dirtyFields) as (keyof CarFields)[];
      await cars.updateCar(carId, car ? pickFields(fields, editedNames) : fields);
      return carId;
    }
    if (!canAddCar(profile.getEntitlements(), await cars.listCars())) {
      throw new CarLimitError('The account has reached its carLimit');
    }
    createdCarId.current = await cars.createCar(fields);
    return createdCarId.current;
  }

  const save = useMutation({
    // Serial, so that a double tap finds the car that the first tap created.
    scope: { id: 'saveCar' },
    async mutationFn(fields: CarFields) {
      const carId = await saveFields(fields);
      if (photo.draftPath !== undefined) await carPhotos.setPhoto(carId, photo.draftPath);
      return carId;
    },
  });
  const errorKey =
    save.error instanceof CarLimitError ? 'garage.form.carLimit' : 'garage.actions.failed';

  return {
    form,
    limits,
    photo,
    isDirty: isDirty || photo.draftPath !== undefined,
    isSaving: save.isPending,
    errorMessage: save.error && t(errorKey),
    submit: () =>
      void form.handleSubmit((fields) =>
        save.mutate(fields, { onSuccess: (carId) => onSaved(carId) }),
      )(),
  };
}
