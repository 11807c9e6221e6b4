import { useState } from 'react';

import { useDevice } from '../../hooks/useDevice';
import type { Moment } from '../../models/drive';

interface MomentSelection {
  selectedMoment: Moment | null;
  selectMoment: (moment: Moment) => void;
  clearSelection: () => void;
}

export function useMomentSelection(moments: Moment[]): MomentSelection {
  const { haptics } = useDevice();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  return {
    selectedMoment: moments.find(({ id }) => id === selectedId) ?? null,
    selectMoment(moment) {
      haptics.playFeedback('light');
      setSelectedId(moment.id);
    },
    clearSelection: () => setSelectedId(null),
  };
}
