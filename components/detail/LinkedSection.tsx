import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/common/Button';
import { RowCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { loadNextPage } from '@/components/common/PagedList';
import { Section } from '@/components/common/Section';
import { TextLink } from '@/components/common/TextLink';
import type { PagedQuery } from '@/hooks/useLocalQuery';
import { getErrorMessage } from '@/utils/errorMessages';

const COLLAPSED_ROW_COUNT = 3;

interface LinkedSectionProps<Item> {
  title: string;
  action?: Action;
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactElement;
}

/** The first few records linked to a detail screen's record. It renders nothing without any. */
export function LinkedSection<Item extends { id: string }>({
  title,
  action,
  query,
  renderRow,
}: LinkedSectionProps<Item>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: items = [], error, hasNextPage } = query;

  if (error) {
    return (
      <Section title={title}>
        <Notice
          hue="red"
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      </Section>
    );
  }
  if (items.length === 0) {
    return null;
  }

  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={title} action={action}>
      <RowCard>
        {visibleItems.map((item) => (
          <Fragment key={item.id}>{renderRow(item)}</Fragment>
        ))}
        {(visibleItems.length < items.length || hasNextPage) && (
          <TextLink
            label={t('common.showMore')}
            onPress={() => (isExpanded ? loadNextPage(query) : setIsExpanded(true))}
          />
        )}
      </RowCard>
    </Section>
  );
}
