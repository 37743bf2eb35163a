import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { TextLink } from '@/components/common/TextLink';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { Spinner } from '@/components/settings/Spinner';
import type { Emblem } from '@/constants/records';
import type { Exporter } from '@/hooks/useExporter';
import type { ExportTarget } from '@/services/exports.service';
import { formatFileSize } from '@/utils/fileSizes';

interface ExportRowProps extends Emblem {
  title: string;
  subtitle?: string;
  'aria-label': string;
  target: ExportTarget;
  exporter: Exporter;
}

export function ExportRow({ target, exporter, ...rowProps }: ExportRowProps) {
  const { t } = useTranslation();
  const { activeTarget, downloadedByteCount, startExport, cancelExport } = exporter;

  if (activeTarget?.path !== target.path) {
    return (
      <SettingsRow
        {...rowProps}
        disabled={activeTarget !== undefined}
        trailing={
          <Icon name="share-outline" color={activeTarget ? 'strongBorder' : 'accentText'} />
        }
        onPress={() => startExport(target)}
      />
    );
  }
  return (
    <SettingsRow
      {...rowProps}
      subtitle={
        downloadedByteCount > 0
          ? t('dataTransfer.export.downloaded', { size: formatFileSize(downloadedByteCount) })
          : t('dataTransfer.export.preparing')
      }
      trailing={<Spinner />}
      control={<TextLink label={t('common.cancel')} isCompact onPress={cancelExport} />}
    />
  );
}
