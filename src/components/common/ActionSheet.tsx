import type { ReactNode } from 'react';

import { MenuRow, type MenuRowProps } from './MenuRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** Each action closes the sheet, then runs. */
  actions: MenuRowProps[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map((action) => (
          <MenuRow
            key={action.label}
            hasChevron={false}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
