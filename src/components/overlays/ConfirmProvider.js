import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

const ConfirmContext = createContext(null);

/** Carries the open request and the ids of the open sheets to `OverlayHost` and `BottomSheet`. */
export const DialogStateContext = createContext(null);

/** Holds the open confirmation request; a newer request cancels it. */
export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  const [sheetIds, setSheetIds] = useState([]);
  const resolveRef = useRef(null);

  const confirm = useCallback(options => {
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setRequest(options);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  const answerRequest = useCallback(isConfirmed => {
    setRequest(null);
    resolveRef.current?.(isConfirmed);
  }, []);

  const registerSheet = useCallback(sheetId => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, []);

  const topSheetId = sheetIds[sheetIds.length - 1];
  const dialogState = useMemo(
    () => ({ request, answerRequest, topSheetId, registerSheet }),
    [request, answerRequest, topSheetId, registerSheet],
  );

  return (
    <ConfirmContext value={confirm}>
      <DialogStateContext value={dialogState}>{children}</DialogStateContext>
    </ConfirmContext>
  );
}

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves
 * to true when the user confirms and to false otherwise.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

/** Cancels the open confirmation when it unmounts together with the screens in `children`. */
export function ConfirmBoundary({ children }) {
  const { answerRequest } = useContext(DialogStateContext);
  useEffect(() => () => answerRequest(false), [answerRequest]);
  return children;
}
