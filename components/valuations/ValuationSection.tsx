import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { ValueRow } from '@/components/detail/ValueRow';
import { APPOINTMENT_EMBLEMS } from '@/constants/records';
import { openSheet } from '@/hooks/sheetStore';
import { formatPriceOrRent } from '@/utils/money';

import type { ValuationProps } from './types';
import { ValuationOutcomeBadge } from './ValuationOutcomeBadge';
import { ValuationResultSheet } from './ValuationResultSheet';

export function ValuationSection({ valuation, property }: ValuationProps) {
  const { t } = useTranslation();
  const kind = property?.kind ?? 'sale';
  const editAction = {
    label: t('common.edit'),
    'aria-label': t('valuations.result.edit'),
    onPress: () => openSheet(<ValuationResultSheet valuation={valuation} property={property} />),
  };

  return (
    <Section
      title={t('valuations.sectionTitle')}
      action={valuation.deleted ? undefined : editAction}
    >
      <RowCard>
        <ListRow
          title={formatPriceOrRent(valuation.suggested_price ?? 0, kind)}
          subtitle={t(`valuations.suggestedPrice.${kind}`)}
          leading={<IconTile {...APPOINTMENT_EMBLEMS.valuation} />}
          badge={<ValuationOutcomeBadge outcome={valuation.valuation_outcome} />}
        />
        {valuation.lost_reason ? (
          <ValueRow
            icon="close-circle-outline"
            label={t('valuations.loss.reason')}
            value={valuation.lost_reason}
          />
        ) : null}
      </RowCard>
    </Section>
  );
}
