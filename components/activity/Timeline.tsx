import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryResult } from '@/components/common/QueryResult';
import { Section } from '@/components/common/Section';
import { ShowMoreLink } from '@/components/common/ShowMoreLink';
import { useMemberNames } from '@/hooks/useMembers';
import { useTimelineQuery } from '@/hooks/useTimeline';
import type { RecordLink } from '@/types/records';
import type { TimelineEntry } from '@/types/timeline';
import { formatDate } from '@/utils/dates';

import { TimelineActions } from './TimelineActions';
import { TimelineRow } from './TimelineRow';

interface TimelineProps {
  link: RecordLink;
}

function TimelineMonths({ link, entries }: TimelineProps & { entries: TimelineEntry[] }) {
  const getMemberName = useMemberNames();
  const entriesByMonth = groupBy(entries, (entry) => formatDate(entry.occurred_at, 'MMMM YYYY'));

  return Object.entries(entriesByMonth).map(([month, monthEntries]) => (
    <Section key={month} title={month}>
      <Card style={styles.card}>
        {monthEntries.map((entry, index) => (
          <TimelineRow
            key={entry.id}
            entry={entry}
            link={link}
            memberName={getMemberName(entry.member_id)}
            isLast={index === monthEntries.length - 1}
          />
        ))}
      </Card>
    </Section>
  ));
}

/** The Activity view of a person, property or deal, inside the screen's scroll view. */
export function Timeline({ link }: TimelineProps) {
  const { t } = useTranslation();
  const query = useTimelineQuery(link);

  return (
    <>
      <TimelineActions link={link} />
      <QueryResult query={query} skeletonRowCount={4}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              icon="time-outline"
              title={t('activity.timeline.emptyTitle')}
              message={t('activity.timeline.emptyMessage')}
            />
          ) : (
            <TimelineMonths link={link} entries={entries} />
          )
        }
      </QueryResult>
      <ShowMoreLink query={query} label={t('activity.timeline.showEarlier')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 7, paddingBottom: 4 },
});
