import { router } from 'expo-router';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LinkedAppointment } from '@/components/appointments/types';
import { RowCard } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { ValueRow } from '@/components/detail/ValueRow';
import { SIZES } from '@/constants/theme';
import { openSheet } from '@/hooks/sheetStore';
import { useToday } from '@/hooks/useClock';
import { useDealSuggestion, useMarkVendorTold } from '@/hooks/useFeedback';
import { useRecordQuery } from '@/hooks/useLocalQuery';
import type { PropertyKind, ViewingFeedback } from '@/types/records';
import { formatDayAndTime } from '@/utils/dates';
import { formatPersonName } from '@/utils/labels';
import { getRecordPath } from '@/utils/routes';

import { DealSuggestionCard } from './DealSuggestionCard';
import { FeedbackSheet } from './FeedbackSheet';
import { FeedbackSummary } from './FeedbackSummary';
import { VendorToldButton } from './VendorToldButton';

function VendorToldRow({ feedback, kind }: { feedback: ViewingFeedback; kind: PropertyKind }) {
  const { t } = useTranslation();
  const today = useToday();
  const markVendorTold = useMarkVendorTold();

  if (feedback.vendor_told_at) {
    const label = t(`feedback.vendors.told.${kind}`);
    const toldAtText = formatDayAndTime(feedback.vendor_told_at, today);
    return <ValueRow icon="checkmark-done-outline" label={label} value={toldAtText} />;
  }
  return (
    <View>
      <Text variant="secondary" style={styles.untoldText}>
        {t(`feedback.vendors.notTold.${kind}`)}
      </Text>
      <VendorToldButton kind={kind} onPress={() => markVendorTold([feedback])} />
    </View>
  );
}

export function FeedbackCard({
  appointment,
  links: { property, attendees },
  feedback,
}: LinkedAppointment & { feedback: ViewingFeedback }) {
  const { t } = useTranslation();
  // The viewer may since have been removed from the appointment.
  const storedViewer = useRecordQuery('people', feedback.person_id).data;
  const viewer = attendees.find(({ id }) => id === feedback.person_id) ?? storedViewer ?? null;
  const { deal = null, stage: suggestedStage } = useDealSuggestion(feedback) ?? {};

  function openEditForm(): void {
    openSheet(
      <FeedbackSheet
        viewing={appointment}
        property={property}
        viewers={compact([viewer])}
        feedback={feedback}
      />,
    );
  }

  return (
    <>
      {viewer && suggestedStage && (
        <DealSuggestionCard
          feedback={feedback}
          viewerName={formatPersonName(viewer)}
          deal={deal}
          suggestedStage={suggestedStage}
        />
      )}
      <RowCard>
        <FeedbackSummary
          feedback={feedback}
          viewer={viewer}
          kind={property?.kind ?? 'sale'}
          control={
            <IconButton
              label={t('feedback.edit')}
              icon="create-outline"
              color="accentText"
              onPress={openEditForm}
            />
          }
        >
          {feedback.private_note ? (
            <Notice
              hue="slate"
              icon="lock-closed-outline"
              message={t('feedback.privateSummary', { note: feedback.private_note })}
            />
          ) : null}
        </FeedbackSummary>
        {property && <VendorToldRow feedback={feedback} kind={property.kind} />}
        {deal && (
          <ValueRow
            icon="funnel-outline"
            label={t('records.table.deals')}
            value={t(`records.stage.${deal.stage}`)}
            onPress={() => router.push(getRecordPath({ type: 'deal', id: deal.id }))}
          />
        )}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  untoldText: { paddingHorizontal: SIZES.gutter, paddingVertical: 10 },
});
