import map from 'lodash/map';
import uniq from 'lodash/uniq';
import { useEffect } from 'react';

import { useAgencySession } from '@/context/SessionContext';
import { showToast } from '@/hooks/toast';
import { copyText } from '@/hooks/useContactActions';
import { t } from '@/locales';
import { loadChangeGroups } from '@/services/changeGroups.service';
import { type FailedChange, failedChanges } from '@/services/database/schema';
import type { AgencySession } from '@/services/session/types';
import { describeFailure, describeOwnValues, describeSubject } from '@/utils/changeText';
import { getErrorCodeMessage } from '@/utils/errorMessages';
import { joinDetails } from '@/utils/labels';

const FAILURE_TOAST_DURATION_MS = 10_000;

/** Shows the first group. The banner leads to the others. */
async function showFailureToast(
  { database, signal }: AgencySession,
  failures: FailedChange[],
): Promise<void> {
  const groupIds = uniq(map(failures, 'group_id'));
  const [group] = await loadChangeGroups(database.reader, failedChanges, groupIds.slice(0, 1));
  if (!group || signal.aborted) {
    return;
  }

  const { title, reason } = describeFailure(group);
  const position =
    groupIds.length > 1 && t('sync.failure.firstOfCount', { count: groupIds.length });
  const lostEdit = describeOwnValues(group);
  showToast({
    tone: 'warning',
    message: title,
    detail: [joinDetails(describeSubject(group), position), reason, lostEdit]
      .filter(Boolean)
      .join('\n'),
    action: { label: t('common.copy'), onPress: () => copyText(lostEdit) },
    durationMs: FAILURE_TOAST_DURATION_MS,
  });
}

function showDiscardToast(): void {
  showToast({
    tone: 'warning',
    message: t('sync.failure.rejected'),
    detail: getErrorCodeMessage('person_erased'),
    durationMs: FAILURE_TOAST_DURATION_MS,
  });
}

export function FailedChangeToasts() {
  const session = useAgencySession();

  useEffect(
    () =>
      session.events.changesFailed.subscribe((failures) =>
        showFailureToast(session, failures).catch(session.dependencies.reportError),
      ),
    [session],
  );
  useEffect(() => session.events.changesDiscarded.subscribe(showDiscardToast), [session]);

  return null;
}
