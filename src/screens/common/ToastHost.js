import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect } from 'react';
import { Toast } from '@/components/molecules';
import { useStores } from '@/store';

const MESSAGE_TIMEOUT_MS = 3000;
const UNDO_TIMEOUT_MS = 8000;

export const ToastHost = observer(function ToastHost() {
  const { toast } = useStores();
  const isFocused = useIsFocused();
  const { current, dismiss } = toast;

  useEffect(() => {
    if (!current || current.isPersistent) return undefined;
    const timer = setTimeout(
      dismiss,
      current.onUndo ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [current, dismiss]);

  // A plain message belongs to its screen. An Undo offer follows the user.
  useFocusEffect(
    useCallback(
      () => () => {
        if (!toast.current?.onUndo) toast.dismiss();
      },
      [toast],
    ),
  );

  if (!current || !isFocused) return null;
  const undoAndDismiss = () => {
    dismiss();
    current.onUndo();
  };
  return (
    <Toast
      key={current.id}
      message={current.message}
      onUndo={current.onUndo && undoAndDismiss}
      onDismiss={dismiss}
    />
  );
});
