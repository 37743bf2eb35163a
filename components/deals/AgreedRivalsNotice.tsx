import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import type { RivalDeal } from '@/types/deals';
import { formatApplicantName } from '@/utils/dealLabels';
import { listAgreedRivals } from '@/utils/deals';

/** Renders nothing unless one of `rivals` is accepted or progressing. */
export function AgreedRivalsNotice({ rivals }: { rivals: RivalDeal[] }) {
  const { t } = useTranslation();
  const names = listAgreedRivals(rivals).map((rival) => formatApplicantName(rival.applicant));

  if (names.length === 0) {
    return null;
  }
  return <Notice hue="red" message={t('deals.agreedRivals', { names: names.join(', ') })} />;
}
