import { useRef } from 'react';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * A sheet of `actions`: `{ icon, label, hint?, isDestructive?, onPress }`; falsy entries are
 * skipped. `onPress` runs after the sheet has gone, so it may open a picker or another sheet.
 */
export function ActionMenu({ actions, onClose, ...sheetProps }) {
  const chosenActionRef = useRef(null);

  function chooseAction(action) {
    chosenActionRef.current = action;
    onClose();
  }

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet isPadded={false} onClose={onClose} onHidden={runChosenAction} {...sheetProps}>
      {actions.filter(Boolean).map(action => (
        <ListRow
          key={action.label}
          icon={action.icon}
          title={action.label}
          subtitle={action.hint}
          tone={action.isDestructive ? 'error' : 'primary'}
          trailing={null}
          onPress={() => chooseAction(action)}
        />
      ))}
    </Sheet>
  );
}
