// A sheet of actions.

import type { ReactElement } from 'react';

import { Group } from './Group';
import { Row, type RowProps } from './Row';
import { Sheet, type SheetVisibility } from './Sheet';

export interface MenuAction extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'tint' | 'isDestructive' | 'trailing'
> {
  onPress: () => void;
}

interface MenuSheetProps extends SheetVisibility {
  title: string;
  /** A `false` entry is skipped. Destructive actions form their own group at the end. */
  actions: readonly (MenuAction | false)[];
}

export function MenuSheet({ title, actions, isOpen, onClose }: MenuSheetProps): ReactElement {
  const availableActions = actions.filter((action) => action !== false);
  const actionGroups = [
    availableActions.filter((action) => !action.isDestructive),
    availableActions.filter((action) => action.isDestructive),
  ].filter((group) => group.length > 0);

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      {actionGroups.map((group, groupIndex) => (
        <Group key={groupIndex}>
          {group.map(({ onPress, trailing = null, ...rowProps }) => (
            <Row
              key={rowProps.title}
              {...rowProps}
              trailing={trailing}
              onPress={() => {
                // A closing sheet still receives taps during its transition.
                if (!isOpen) return;
                onClose();
                onPress();
              }}
            />
          ))}
        </Group>
      ))}
    </Sheet>
  );
}
