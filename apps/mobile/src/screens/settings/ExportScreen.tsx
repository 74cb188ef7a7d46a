import { createAccountExport, createResultsCsv } from '@venula/import-export';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSnapshot } from '../../data';
import {
  Banner,
  Footnote,
  Icon,
  ListGroup,
  ListRow,
  StackScreen,
  useColors,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { useServices } from '../../ports/ServicesProvider';
import { AccountContents } from './AccountContents';

const FORMATS = [
  { format: 'json', icon: 'archive-outline' },
  { format: 'csv', icon: 'grid-outline' },
] as const;

type ExportFormat = (typeof FORMATS)[number]['format'];

export function ExportScreen(): ReactNode {
  const { t, language } = useI18n();
  const colors = useColors();
  const { sharing } = useServices();
  const snapshot = useSnapshot();
  const [activeFormat, setActiveFormat] = useState<ExportFormat | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function shareExport(format: ExportFormat): Promise<void> {
    if (activeFormat !== null) return;
    setActiveFormat(format);
    setHasFailed(false);
    try {
      const now = new Date();
      const { fileName, mimeType, text } =
        format === 'json'
          ? createAccountExport(snapshot, now)
          : createResultsCsv(snapshot, language, now);
      await sharing.shareTextFile({ name: fileName, mimeType, text });
    } catch {
      setHasFailed(true);
    }
    setActiveFormat(null);
  }

  return (
    <StackScreen
      title={t('settings.export.title')}
      isTitleLarge
      subtitle={t('settings.export.subtitle')}
    >
      {hasFailed && <Banner variant="error" message={t('settings.export.failed')} />}
      <ListGroup>
        {FORMATS.map(({ format, icon }) => (
          <ListRow
            key={format}
            icon={icon}
            title={t(`settings.export.${format}`)}
            subtitle={t(`settings.export.${format}Hint`)}
            trailing={
              format === activeFormat ? (
                <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
              ) : (
                <Icon name="share-outline" color="accent" />
              )
            }
            onPress={() => void shareExport(format)}
          />
        ))}
      </ListGroup>
      <Footnote icon="lock-open-outline" text={t('settings.export.warning')} />
      <AccountContents />
    </StackScreen>
  );
}
