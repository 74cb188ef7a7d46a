import type { ReactNode } from 'react';
import { useIsOnline } from '../data';
import { ListGroup, ListRow, Sheet, Touchable } from '../design-system';
import { useI18n } from '../i18n';

const METHODS = [
  { method: 'photo', icon: 'camera-outline', isReport: true },
  { method: 'pdf', icon: 'document-text-outline', isReport: true },
  { method: 'manual', icon: 'create-outline', isReport: false },
  { method: 'previousApp', icon: 'swap-horizontal-outline', isReport: false },
] as const;

export type EntryMethod = (typeof METHODS)[number]['method'];

interface AddResultsSheetProps {
  isOpen: boolean;
  /** Offers only the photo and the PDF. */
  isReportOnly: boolean;
  onClose: () => void;
  onSelect: (method: EntryMethod) => void;
}

export function AddResultsSheet({
  isOpen,
  isReportOnly,
  onClose,
  onSelect,
}: AddResultsSheetProps): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const methods = METHODS.filter(({ isReport }) => isReport || !isReportOnly);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(isReportOnly ? 'addResults.reportTitle' : 'addResults.title')}
    >
      <ListGroup isFlat>
        {methods.map(({ method, icon, isReport }) =>
          isReport && !isOnline ? (
            <Touchable key={method} disabled>
              <ListRow
                icon={icon}
                iconTone="neutral"
                title={t(`addResults.${method}.title`)}
                subtitle={t('errors.needs_connection')}
              />
            </Touchable>
          ) : (
            <ListRow
              key={method}
              icon={icon}
              title={t(`addResults.${method}.title`)}
              subtitle={t(`addResults.${method}.subtitle`)}
              onPress={() => onSelect(method)}
            />
          ),
        )}
      </ListGroup>
    </Sheet>
  );
}
