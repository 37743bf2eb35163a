import { router } from 'expo-router';

import { openSheet } from '@/hooks/sheetStore';
import type { Activity, RecordLink } from '@/types/records';
import type { TimelineEntry } from '@/types/timeline';
import { getRecordPath } from '@/utils/routes';

import { CallFormSheet } from './CallFormSheet';
import { NoteFormSheet } from './NoteFormSheet';

type EntryAction = (() => void) | null;

function getEditAction(activity: Activity): EntryAction {
  const { type, person_id: personId, property_id: propertyId } = activity;
  if (type === 'note' && activity.body) {
    return () => openSheet(<NoteFormSheet note={activity} />);
  }
  if (type === 'call' && personId) {
    return () => openSheet(<CallFormSheet call={activity} subject={{ personId, propertyId }} />);
  }
  return null;
}

function getOpenAction(target: RecordLink, currentLink: RecordLink): EntryAction {
  return target.id === currentLink.id ? null : () => router.push(getRecordPath(target));
}

/** Returns what a tap on `entry` does in the timeline of `link`, or null if it does nothing. */
export function getEntryAction(entry: TimelineEntry, link: RecordLink): EntryAction {
  switch (entry.kind) {
    case 'activity':
      return entry.record.person_id && entry.person?.erased_at ? null : getEditAction(entry.record);
    case 'appointment':
    case 'deal':
      return getOpenAction({ type: entry.kind, id: entry.record.id }, link);
    case 'feedback':
      return getOpenAction({ type: 'appointment', id: entry.record.appointment_id }, link);
    case 'offer':
    case 'offer_decision':
    case 'stage_change':
      return getOpenAction({ type: 'deal', id: entry.record.deal_id }, link);
  }
}
