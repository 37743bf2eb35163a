import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { SIZES } from '@/constants/theme';
import { useAgencySession } from '@/context/SessionContext';
import { useToday } from '@/hooks/useClock';
import { copyText, useContactActions } from '@/hooks/useContactActions';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useCurrentMember } from '@/hooks/useMembers';
import { useWrite } from '@/hooks/useWrite';
import { setOfferConfirmed } from '@/services/offers.service';
import type { DealDetails, OfferParty } from '@/types/deals';
import type { Offer, Property } from '@/types/records';
import { formatShortDate } from '@/utils/dates';
import { formatPersonName, joinDetails } from '@/utils/labels';
import { buildOfferLetter } from '@/utils/offerLetter';
import { formatOwnerRole } from '@/utils/properties';

interface PartyConfirmationProps {
  party: OfferParty;
  details: DealDetails;
  offer: Offer;
}

/** Opening a draft records nothing: the app cannot tell whether the e-mail was sent. */
export function PartyConfirmation({ party, details, offer }: PartyConfirmationProps) {
  const { t } = useTranslation();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const runWrite = useWrite();
  const sender = useCurrentMember();
  const agencyName = useAgencySession().agency.name;
  const { composeEmail } = useContactActions();

  const person = details[party];
  const email = person?.emails[0];
  const confirmedAt = offer[`${party}_confirmed_at`];
  const role =
    party === 'owner' ? formatOwnerRole(details.deal.kind) : t('records.personRole.applicant');
  const name = person ? formatPersonName(person) : role;
  const status = confirmedAt
    ? t('offers.confirmation.sent', { date: formatShortDate(confirmedAt, today) })
    : t(email ? 'offers.confirmation.notSent' : 'offers.confirmation.noEmail');

  function buildLetterAction(property: Property): Action {
    const letter = buildOfferLetter(party, { ...details, property, offer, sender, agencyName });
    return email
      ? { label: t('offers.confirmation.draft'), onPress: () => composeEmail(email, letter) }
      : {
          label: t('offers.confirmation.copy'),
          onPress: () => copyText(letter.body, t('offers.confirmation.copied')),
        };
  }

  const toggleAction = {
    label: t(confirmedAt ? 'offers.confirmation.markUnsent' : 'offers.confirmation.markSent'),
    onPress: () => runWrite((writer) => setOfferConfirmed(writer, offer, party, !confirmedAt)),
  };
  const actions =
    details.property && !confirmedAt
      ? [buildLetterAction(details.property), toggleAction]
      : [toggleAction];

  return (
    <View style={styles.row}>
      {!hasLargeText && (
        <IconTile
          icon={confirmedAt ? 'checkmark-done' : 'mail-unread'}
          hue={confirmedAt ? 'green' : 'amber'}
        />
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="secondary">{joinDetails(person && role, status)}</Text>
        <View style={styles.actions}>
          {actions.map((action) => (
            <TextLink
              key={action.label}
              {...action}
              aria-label={t('offers.confirmation.actionFor', { action: action.label, name })}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SIZES.gutter, paddingTop: 12, flexDirection: 'row', gap: 11 },
  text: { flex: 1 },
  actions: { marginTop: -4, flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
});
