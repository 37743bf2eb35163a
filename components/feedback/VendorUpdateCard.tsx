import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { PersonRow } from '@/components/people/PersonRow';
import { PropertyRow } from '@/components/properties/PropertyRow';
import { SIZES } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useMarkVendorTold } from '@/hooks/useFeedback';
import type { VendorUpdate } from '@/services/vendorFeedback.service';
import { formatRelativeDay } from '@/utils/dates';
import { joinDetails } from '@/utils/labels';
import { getOwnerRole } from '@/utils/properties';
import { getRecordPath } from '@/utils/routes';

import { FeedbackSummary } from './FeedbackSummary';
import { VendorToldButton } from './VendorToldButton';

export function VendorUpdateCard({ update }: { update: VendorUpdate }) {
  const { t } = useTranslation();
  const today = useToday();
  const markVendorTold = useMarkVendorTold();
  const { kind, owner } = update;

  return (
    <RowCard>
      <PropertyRow property={update} trailing={<Icon name="chevron-forward" size={18} />} />
      {update.feedback.map((feedback) => (
        <FeedbackSummary
          key={feedback.id}
          feedback={feedback}
          viewer={feedback.viewer}
          kind={kind}
          dateText={feedback.viewed_at && formatRelativeDay(feedback.viewed_at, today)}
          onPress={() =>
            router.push(getRecordPath({ type: 'appointment', id: feedback.appointment_id }))
          }
        />
      ))}
      <View>
        {owner ? (
          <PersonRow
            person={owner}
            subtitle={joinDetails(t(`records.personRole.${getOwnerRole(kind)}`), owner.phones[0])}
            callTopic={{ propertyId: update.id }}
          />
        ) : (
          <Text variant="secondary" style={styles.noOwner}>
            {t(`feedback.vendors.noOwner.${kind}`)}
          </Text>
        )}
        <VendorToldButton kind={kind} onPress={() => markVendorTold(update.feedback)} />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  noOwner: { padding: SIZES.gutter },
});
