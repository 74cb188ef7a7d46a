import { formatNumber } from '@venula/domain';
import type { ReactNode } from 'react';
import { useSnapshot } from '../../data';
import { ListGroup, ListRow, SectionLabel } from '../../design-system';
import { useI18n } from '../../i18n';

/** Counts what an export holds and a deletion removes. */
export function AccountContents(): ReactNode {
  const { t, language } = useI18n();
  const { draws, contextEntries } = useSnapshot();
  const resultCount = draws.reduce((count, draw) => count + draw.results.length, 0);

  return (
    <>
      <SectionLabel label={t('settings.contents.title')} />
      <ListGroup>
        <ListRow
          title={t('settings.contents.draws')}
          value={formatNumber(draws.length, language)}
        />
        <ListRow
          title={t('settings.contents.results')}
          value={formatNumber(resultCount, language)}
        />
        <ListRow
          title={t('settings.contents.contextEntries')}
          value={formatNumber(contextEntries.length, language)}
        />
      </ListGroup>
    </>
  );
}
