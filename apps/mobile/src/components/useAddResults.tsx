import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { AddResultsSheet, type EntryMethod } from './AddResultsSheet';
import { useAiGate } from './useAiGate';

interface AddResults {
  /** For the "+" button: offers all four ways to add results. */
  openAddSheet: () => void;
  /** For an "Import report" button: checks the AI consent, then offers the photo and the PDF. */
  openReportSheet: () => void;
  /** The screen renders them anywhere. */
  sheets: ReactNode;
}

export function useAddResults(): AddResults {
  const navigation = useAppNavigation();
  const { runWithConsent, consentDialog } = useAiGate();
  const [isOpen, setIsOpen] = useState(false);
  const [isReportOnly, setIsReportOnly] = useState(false);

  function openSheet(options: { isReportOnly: boolean }): void {
    setIsReportOnly(options.isReportOnly);
    setIsOpen(true);
  }

  function startEntry(method: EntryMethod): void {
    setIsOpen(false);
    if (method === 'manual') navigation.navigate('DrawEditor');
    else if (method === 'previousApp') navigation.navigate('ImportPreviousApp');
    else runWithConsent(() => navigation.navigate('ImportReport', { source: method }));
  }

  return {
    openAddSheet: () => openSheet({ isReportOnly: false }),
    openReportSheet: () => runWithConsent(() => openSheet({ isReportOnly: true })),
    sheets: (
      <>
        <AddResultsSheet
          isOpen={isOpen}
          isReportOnly={isReportOnly}
          onClose={() => setIsOpen(false)}
          onSelect={startEntry}
        />
        {consentDialog}
      </>
    ),
  };
}
