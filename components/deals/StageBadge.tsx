import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { STAGE_HUES } from '@/constants/records';
import type { DealStage } from '@/types/records';

export function StageBadge({ stage }: { stage: DealStage }) {
  const { t } = useTranslation();
  return <Badge label={t(`records.stage.${stage}`)} hue={STAGE_HUES[stage]} />;
}
