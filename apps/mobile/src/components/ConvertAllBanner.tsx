import type { ReactNode } from 'react';
import { Banner } from '../design-system';
import { useI18n } from '../i18n';

interface ConvertAllBannerProps {
  convertibleCount: number;
  /** The least count that shows the banner. By default a single row offers its own conversion. */
  minCount?: number;
  onConvert: () => void;
}

export function ConvertAllBanner({
  convertibleCount,
  minCount = 2,
  onConvert,
}: ConvertAllBannerProps): ReactNode {
  const { t } = useI18n();
  if (convertibleCount < minCount) return null;
  return (
    <Banner
      variant="neutral"
      icon="swap-horizontal"
      message={t('result.convert.offer', { count: convertibleCount })}
      action={{ label: t('result.convert.all', { count: convertibleCount }), onPress: onConvert }}
    />
  );
}
