import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { CloseDealSheet } from '@/components/deals/CloseDealSheet';
import { openSheet, useCloseSheet } from '@/hooks/sheetStore';
import { useWrite } from '@/hooks/useWrite';
import { closeOffer, setOfferStatus } from '@/services/offers.service';
import type { DealDetails } from '@/types/deals';
import type { Offer, OfferStatus } from '@/types/records';
import { isOnlyAgreedOffer } from '@/utils/offers';

import { openAcceptOfferSheet } from './AcceptOfferSheet';

type UnacceptedStatus = Exclude<OfferStatus, 'accepted'>;

const NEXT_STATUSES: Record<OfferStatus, UnacceptedStatus[]> = {
  pending: ['withdrawn', 'rejected'],
  accepted: ['withdrawn', 'pending'],
  rejected: ['pending'],
  withdrawn: ['pending'],
};

export function OfferDecisionButtons({ details, offer }: { details: DealDetails; offer: Offer }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const closeSheet = useCloseSheet();

  async function changeStatus(status: UnacceptedStatus): Promise<void> {
    closeSheet();
    const write = await runWrite(
      (writer) =>
        status === 'pending'
          ? setOfferStatus(writer, offer, status)
          : closeOffer(writer, details, offer, status),
      { message: t(`offers.statusSaved.${status}`), canUndo: true },
    );
    if (write && status === 'withdrawn' && isOnlyAgreedOffer(details, offer)) {
      openSheet(<CloseDealSheet details={details} stage="fallen_through" />);
    }
  }

  const acceptAction: Action = {
    label: t('offers.actions.accepted'),
    onPress() {
      closeSheet();
      void openAcceptOfferSheet(details, offer);
    },
  };
  return (
    <ButtonRow
      secondaryActions={NEXT_STATUSES[offer.status].map((status) => ({
        label: t(`offers.actions.${status}`),
        onPress: () => changeStatus(status),
      }))}
      primaryAction={offer.status === 'pending' ? acceptAction : undefined}
    />
  );
}
