import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { Hue } from '@/constants/theme';
import type { ValuationOutcome } from '@/types/records';

const OUTCOME_HUES: Record<ValuationOutcome | 'open', Hue> = {
  open: 'amber',
  instructed: 'green',
  lost: 'red',
};

export function ValuationOutcomeBadge({ outcome }: { outcome: ValuationOutcome | null }) {
  const { t } = useTranslation();
  const state = outcome ?? 'open';
  return <Badge label={t(`valuations.outcome.${state}`)} hue={OUTCOME_HUES[state]} />;
}
