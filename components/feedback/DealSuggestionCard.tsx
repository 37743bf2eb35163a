import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/context/ThemeContext';
import { useRevealDeal } from '@/hooks/pipelineStore';
import { useWrite } from '@/hooks/useWrite';
import { applyDealSuggestion } from '@/services/feedback.service';
import type { Deal, DealStage, ViewingFeedback } from '@/types/records';

interface DealSuggestionCardProps {
  feedback: ViewingFeedback;
  viewerName: string;
  deal: Deal | null;
  suggestedStage: DealStage;
}

/** Offers to create or advance the viewer's deal. */
export function DealSuggestionCard({
  feedback,
  viewerName: name,
  deal,
  suggestedStage,
}: DealSuggestionCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runWrite = useWrite();
  const revealDeal = useRevealDeal();
  const stage = t(`records.stage.${suggestedStage}`);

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
