import { createContext, use, useEffect, useId, type Dispatch, type SetStateAction } from 'react';

interface SheetStack {
  /** In the order of opening. */
  openSheetIds: string[];
  setOpenSheetIds: Dispatch<SetStateAction<string[]>>;
}

export const SheetStackContext = createContext<SheetStack | null>(null);

function useProvidedSheetStack(): SheetStack {
  const sheetStack = use(SheetStackContext);
  if (sheetStack === null) throw new Error('A sheet needs a DesignSystemProvider');
  return sheetStack;
}

export function useIsSheetOpen(): boolean {
  return useProvidedSheetStack().openSheetIds.length > 0;
}

/** Registers a sheet while `isOpen`. `isCovered` is true while a later sheet lies over it. */
export function useSheetStack(isOpen: boolean): { isCovered: boolean } {
  const { openSheetIds, setOpenSheetIds } = useProvidedSheetStack();
  const sheetId = useId();

  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [isOpen, sheetId, setOpenSheetIds]);

  return { isCovered: openSheetIds.slice(0, -1).includes(sheetId) };
}
