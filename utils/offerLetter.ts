import { t } from '@/locales';
import type { OfferParty } from '@/types/deals';
import type { Member, Offer, Person, Property } from '@/types/records';

import { formatDate } from './dates';
import { formatExactAmount } from './dealLabels';
import { formatPostalAddress, formatPersonName } from './labels';

export interface OfferLetterInput {
  offer: Offer;
  property: Property;
  applicant: Person | null;
  owner: Person | null;
  sender: Pick<Member, 'display_name' | 'phone'>;
  agencyName: string;
}

export interface OfferLetter {
  subject: string;
  body: string;
}

function joinLines(...lines: (string | false | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Omits the "deleted" and "erased" markers, which are not for clients. */
function formatLetterName(person: Person | null): string | null {
  return person && !person.erased_at ? formatPersonName({ ...person, deleted: false }) : null;
}

/** Drafts the written confirmation for `party`. It has neither party's contact details. */
export function buildOfferLetter(party: OfferParty, input: OfferLetterInput): OfferLetter {
  const { offer, property, sender, agencyName } = input;
  const recipientName = formatLetterName(input[party]);
  const applicantName = formatLetterName(input.applicant);
  const terms = {
    amount: formatExactAmount(offer.amount, property.kind),
    address: formatPostalAddress(property),
    date: formatDate(offer.created_at, 'dddd D MMMM YYYY'),
  };

  const paragraphs = [
    recipientName
      ? t('offers.letter.greeting', { name: recipientName })
      : t('offers.letter.anonymousGreeting'),
    t(`offers.letter.${party}`, terms),
    joinLines(
      party === 'owner' && applicantName && t('offers.letter.from', { name: applicantName }),
      offer.buyer_position &&
        t('offers.letter.position', {
          position: t(`records.buyerPosition.${offer.buyer_position}`),
        }),
      offer.conditions && t('offers.letter.conditions', { conditions: offer.conditions }),
    ),
    joinLines(
      offer.status === 'pending'
        ? t(`offers.letter.pending.${party}`)
        : t(`offers.letter.${offer.status}`),
      t('offers.letter.subjectToContract'),
    ),
    joinLines(t('offers.letter.signOff'), sender.display_name, agencyName, sender.phone),
  ];
  return {
    subject: t('offers.letter.subject', terms),
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}
