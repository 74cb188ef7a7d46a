import { formatNumber } from '@venula/domain';
import { IMPORT_FILE_LIMITS } from '@venula/import-export';
import type { ReactNode } from 'react';
import { NeedsConnection } from '../../components/NeedsConnection';
import { useIsOnline } from '../../data';
import {
  Banner,
  Button,
  Footnote,
  ListGroup,
  ListRow,
  SectionLabel,
  StackScreen,
  Text,
} from '../../design-system';
import { useI18n, type Localization } from '../../i18n';
import { ImportReview } from '../review/ImportReview';
import { AmbiguityQuestion } from './AmbiguityQuestion';
import { BYTES_PER_MEGABYTE } from './describeFailure';
import { usePreviousAppImport, type FileErrorCode } from './usePreviousAppImport';

const FORMATS = [
  { key: 'spreadsheet', icon: 'grid-outline' },
  { key: 'apps', icon: 'apps-outline' },
  { key: 'backup', icon: 'archive-outline' },
] as const;

function describeFileError(code: FileErrorCode, { t, language }: Localization): string {
  const { maxFileBytes, maxRowCount } = IMPORT_FILE_LIMITS;
  switch (code) {
    case 'file_too_large':
      return t(`previousApp.error.${code}`, { limit: maxFileBytes / BYTES_PER_MEGABYTE });
    case 'too_many_rows':
      return t(`previousApp.error.${code}`, { limit: formatNumber(maxRowCount, language) });
    case 'ambiguous_date_order':
    case 'ambiguous_decimal_separator':
      return t('previousApp.question');
    default:
      return t(`previousApp.error.${code}`);
  }
}

export function ImportPreviousAppScreen(): ReactNode {
  const localization = useI18n();
  const { t } = localization;
  const { session, pickFile } = usePreviousAppImport();
  const isOnline = useIsOnline();
  const title = t('previousApp.title');

  if (session.state === 'review') return <ImportReview session={session.review} />;
  if (session.state === 'question') {
    return (
      <StackScreen title={title}>
        <AmbiguityQuestion ambiguity={session.ambiguity} onAnswer={session.submitAnswer} />
      </StackScreen>
    );
  }

  const footer = (
    <>
      {session.state === 'failed' && (
        <Banner
          variant="error"
          title={t('previousApp.failedTitle')}
          message={describeFileError(session.errorCode, localization)}
        />
      )}
      {!isOnline && <NeedsConnection />}
      <Button
        isDisabled={!isOnline}
        label={t('previousApp.pick')}
        icon="folder-open-outline"
        isBusy={session.state === 'reading'}
        onPress={pickFile}
      />
    </>
  );
  return (
    <StackScreen title={title} footer={footer}>
      <Text variant="paragraph" color="textSecondary" style={{ paddingHorizontal: 4 }}>
        {t('previousApp.introduction')}
      </Text>
      <SectionLabel label={t('previousApp.formatsTitle')} />
      <ListGroup>
        {FORMATS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`previousApp.${key}.title`)}
            subtitle={t(`previousApp.${key}.text`)}
          />
        ))}
      </ListGroup>
      <Footnote icon="lock-closed" text={t('previousApp.privacy')} />
    </StackScreen>
  );
}
