import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { InfoRow } from '@/components/detail/InfoRow';
import { useTheme } from '@/context/ThemeContext';
import { useRevealDeal } from '@/hooks/pipelineStore';
import { useDealSuggestion } from '@/hooks/useFeedback';
import { useWrite } from '@/hooks/useWrite';
import { applyDealSuggestion } from '@/services/feedback.service';
import type { Deal, ViewingFeedback } from '@/types/records';
import { getRecordPath } from '@/utils/routes';

interface DealSuggestionCardProps {
  feedback: ViewingFeedback;
  viewerName: string;
}

function DealLinkCard({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  return (
    <Card>
      <InfoRow
        icon="funnel-outline"
        label={t('records.table.deals')}
        value={t(`records.stage.${deal.stage}`)}
        onPress={() => router.push(getRecordPath({ type: 'deal', id: deal.id }))}
      />
    </Card>
  );
}

/** Offers to create or advance the viewer's deal, or else links to it. */
export function DealSuggestionCard({ feedback, viewerName: name }: DealSuggestionCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runWrite = useWrite();
  const revealDeal = useRevealDeal();
  const suggestion = useDealSuggestion(feedback);
  const deal = suggestion?.deal;

  if (!suggestion?.stage) {
    return deal && <DealLinkCard deal={deal} />;
  }
  const stage = t(`records.stage.${suggestion.stage}`);

  async function acceptSuggestion(): Promise<void> {
    const write = await runWrite((writer) => applyDealSuggestion(writer, feedback), {
      message: deal ? t('feedback.deal.advanced', { stage }) : t('feedback.deal.created'),
      canUndo: true,
    });
    if (write?.value) {
      revealDeal(write.value);
    }
  }

  return (
    <Card isPadded style={[styles.card, { backgroundColor: colors.accentTint }]}>
      <Text variant="bodyStrong">
        {deal
          ? t('feedback.deal.advancePrompt', { name, stage: t(`records.stage.${deal.stage}`) })
          : t('feedback.deal.createPrompt', { name, stage })}
      </Text>
      <Button
        label={deal ? t('feedback.deal.advance', { stage }) : t('feedback.deal.create')}
        icon="funnel"
        onPress={acceptSuggestion}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
