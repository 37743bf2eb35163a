import partition from 'lodash/partition';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryResult } from '@/components/common/QueryResult';
import { Section } from '@/components/common/Section';
import { ShowMoreLink } from '@/components/common/ShowMoreLink';
import { NEAR_MISS_PERCENT } from '@/constants/matching';
import type { PagedQuery } from '@/hooks/useLocalQuery';
import type { MatchDetails } from '@/types/matching';

interface MatchListProps<Match> {
  query: PagedQuery<Match>;
  renderMatch: (match: Match) => ReactElement;
  /** Shown above the matches, if there are any. */
  notice: ReactElement | false;
  emptyState: ReactElement;
}

export function MatchList<Match extends MatchDetails & { id: string }>({
  query,
  renderMatch,
  notice,
  emptyState,
}: MatchListProps<Match>) {
  const { t } = useTranslation();

  function renderCards(matches: Match[]): ReactElement[] {
    return matches.map((match) => <Fragment key={match.id}>{renderMatch(match)}</Fragment>);
  }

  function renderGroups(matches: Match[]): ReactElement {
    const [nearMisses, exactMatches] = partition(matches, (match) => match.over_budget > 0);
    return (
      <>
        {notice}
        {renderCards(exactMatches)}
        {nearMisses.length > 0 && (
          <Section
            title={t('matching.nearMisses')}
            note={t('matching.nearMissNote', { percent: NEAR_MISS_PERCENT })}
          >
            {renderCards(nearMisses)}
          </Section>
        )}
        <ShowMoreLink query={query} />
      </>
    );
  }

  return (
    <QueryResult query={query} skeletonRowCount={3}>
      {(matches) => (matches.length === 0 ? emptyState : renderGroups(matches))}
    </QueryResult>
  );
}
