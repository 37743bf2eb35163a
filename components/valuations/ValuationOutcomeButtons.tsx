import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/common/ButtonRow';
import { openSheet } from '@/hooks/sheetStore';

import { InstructionSheet } from './InstructionSheet';
import { LossSheet } from './LossSheet';
import type { ValuationProps } from './types';

export function ValuationOutcomeButtons(props: ValuationProps) {
  const { t } = useTranslation();
  return (
    <ButtonRow
      secondaryActions={[
        { label: t('valuations.outcome.lost'), onPress: () => openSheet(<LossSheet {...props} />) },
      ]}
      primaryAction={{
        label: t('valuations.outcome.instructed'),
        onPress: () => openSheet(<InstructionSheet {...props} />),
      }}
    />
  );
}
