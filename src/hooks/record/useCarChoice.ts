import { useState } from 'react';

import { useSelectableCars } from '../useCars';

type SelectableCars = ReturnType<typeof useSelectableCars>;

export interface CarChoice extends Omit<SelectableCars, 'defaultCarId'> {
  carId: string | null;
  selectCar(carId: string): void;
}

/** Falls back to the default car when the chosen one is deleted or locked meanwhile. */
export function useCarChoice(initialCarId: string | null = null): CarChoice {
  const { defaultCarId, ...selectableCars } = useSelectableCars();
  const [chosenCarId, selectCar] = useState(initialCarId);
  const isChoiceValid =
    chosenCarId !== null &&
    (selectableCars.isLoading || selectableCars.selectableCarIds.includes(chosenCarId));

  return { ...selectableCars, carId: isChoiceValid ? chosenCarId : defaultCarId, selectCar };
}
