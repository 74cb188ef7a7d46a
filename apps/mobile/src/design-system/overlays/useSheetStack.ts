import { createContext, use, useEffect, useId, type Dispatch, type SetStateAction } from 'react';

/** The ids of the open sheets in the order of opening, with their setter. */
type SheetStack = [string[], Dispatch<SetStateAction<string[]>>];

export const SheetStackContext = createContext<SheetStack | null>(null);

/** Registers a sheet while `isOpen`. `isCovered` is true while a later sheet lies over it. */
export function useSheetStack(isOpen: boolean): { isCovered: boolean } {
  const sheetStack = use(SheetStackContext);
  if (sheetStack === null) throw new Error('useSheetStack needs a DesignSystemProvider');
  const [openSheetIds, setOpenSheetIds] = sheetStack;
  const sheetId = useId();

  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [isOpen, sheetId, setOpenSheetIds]);

  return { isCovered: openSheetIds.slice(0, -1).includes(sheetId) };
}
