import { useTranslation } from 'react-i18next';

import type { LinkedAppointment } from '@/components/appointments/types';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { openSheet } from '@/hooks/sheetStore';
import { useNow } from '@/hooks/useClock';
import { useAppointmentFeedbackQuery } from '@/hooks/useFeedback';
import { useCurrentMember } from '@/hooks/useMembers';
import { canManageAppointment } from '@/utils/appointments';
import { isFeedbackDue } from '@/utils/feedback';

import { FeedbackCard } from './FeedbackCard';
import { FeedbackSheet } from './FeedbackSheet';

export function FeedbackSection({ appointment, links }: LinkedAppointment) {
  const { t } = useTranslation();
  const now = useNow();
  const member = useCurrentMember();
  const feedbackRecords = useAppointmentFeedbackQuery(appointment.id).data;

  if (!feedbackRecords) {
    return null;
  }

  const remainingViewers = links.viewers.filter(
    (viewer) => !feedbackRecords.some((feedback) => feedback.person_id === viewer.id),
  );
  const addAction = {
    label: t('feedback.add'),
    onPress: () =>
      openSheet(
        <FeedbackSheet
          viewing={appointment}
          property={links.property}
          viewers={remainingViewers}
        />,
      ),
  };

  if (feedbackRecords.length === 0) {
    const isDue = !appointment.deleted && isFeedbackDue(appointment, false, now);
    // A colleague who covered the viewing cannot mark it attended, so their footer has no button.
    const hasFooterButton =
      appointment.status === 'attended' || canManageAppointment(member, appointment);
    return (
      isDue && (
        <Notice
          icon="chatbox-ellipses-outline"
          message={t('feedback.due')}
          action={hasFooterButton ? undefined : addAction}
        />
      )
    );
  }
  return (
    <Section
      title={t('feedback.sectionTitle')}
      action={remainingViewers.length > 0 && !appointment.deleted ? addAction : undefined}
    >
      {feedbackRecords.map((feedback) => (
        <FeedbackCard
          key={feedback.id}
          appointment={appointment}
          links={links}
          feedback={feedback}
        />
      ))}
    </Section>
  );
}
