import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardSheet } from './ConfirmSheet';

/** Asks before Back leaves the screen. `popTo`, used after a save or an idle timeout, does not ask. */
export function LeaveConfirmation({ isRequired }: { isRequired: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRequired, ({ data: { action } }) => {
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else setBlockedAction(action);
  });
  return (
    blockedAction && (
      <DiscardSheet
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
