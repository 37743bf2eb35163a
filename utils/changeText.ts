import { t } from '@/locales';
import sync from '@/locales/en/sync.json';
import type { ChangeGroup, NamedChange } from '@/types/changeGroups';
import type { ChangePayload } from '@/types/sync';

import { getErrorCodeMessage } from './errorMessages';
import { formatFieldValue } from './fieldValues';
import { joinDetails } from './labels';

type FieldName = keyof typeof sync.fields;

function isFieldName(name: string): name is FieldName {
  return name in sync.fields;
}

/** In display order. A field without a label, such as `link_type`, means nothing to the user. */
const FIELD_NAMES = Object.keys(sync.fields).filter(isFieldName);

function listChangedFields({ op, payload, referenceNames }: NamedChange): FieldName[] {
  const isFilledIn = (field: FieldName): boolean =>
    payload[field] !== false && formatFieldValue(field, payload[field], referenceNames) !== '';
  return FIELD_NAMES.filter((field) => field in payload && (op !== 'insert' || isFilledIn(field)));
}

/** Returns the group's only changed field. The heading names it, so its value needs no label. */
function findSoleField({ changes }: ChangeGroup): FieldName | null {
  const fields = changes.flatMap(listChangedFields);
  return changes.length === 1 && fields.length === 1 ? fields[0] : null;
}

/** Such as "Task completed" or "Person added". */
export function describeAction({ table, op, payload }: NamedChange): string {
  const record =
    payload.type === 'call' ? t('sync.values.activityType.call') : t(`records.table.${table}`);
  if (op !== 'update') {
    return t(`sync.action.${op}`, { record });
  }
  if ('deleted' in payload) {
    return t(payload.deleted ? 'sync.action.delete' : 'sync.action.restore', { record });
  }
  if (payload.stage) {
    return t('sync.action.move', { stage: formatFieldValue('stage', payload.stage, {}) });
  }
  return t(payload.done ? 'sync.action.complete' : 'sync.action.update', { record });
}

/** Such as "Owen Pryce · Notes". */
export function describeSubject(group: ChangeGroup): string {
  const [change] = group.changes;
  const field = findSoleField(group);
  return joinDetails(change.recordName, field ? t(`sync.fields.${field}`) : describeAction(change));
}

function describeValues(
  group: ChangeGroup,
  getValues: (change: NamedChange) => ChangePayload | null,
): string {
  const hasLabels = findSoleField(group) === null;

  function describeChange(change: NamedChange, values: ChangePayload): string {
    const lines = listChangedFields(change).map((field) => {
      const text =
        formatFieldValue(field, values[field], change.referenceNames) || t('sync.values.blank');
      const needsLabel = hasLabels || typeof values[field] === 'boolean';
      return needsLabel ? `${t(`sync.fields.${field}`)}: ${text}` : text;
    });
    const heading = joinDetails(t(`records.table.${change.table}`), change.recordName);
    return (group.changes.length > 1 ? [heading, ...lines] : lines).join('\n');
  }

  return group.changes
    .flatMap((change) => {
      const values = getValues(change);
      return values ? describeChange(change, values) : [];
    })
    .join('\n\n');
}

export function describeOwnValues(group: ChangeGroup): string {
  return describeValues(group, (change) => change.payload);
}

/** Blank if the device has none of the group's records. */
export function describeKeptValues(group: ChangeGroup): string {
  return describeValues(group, (change) => change.current);
}

/** A conflict has no `reason`, because the kept version explains it. */
export function describeFailure({ errorCode }: ChangeGroup): {
  title: string;
  reason: string | null;
} {
  switch (errorCode) {
    case 'conflict':
      return { title: t('sync.failure.conflict'), reason: null };
    case 'database_restored':
      return { title: t('sync.failure.restored'), reason: null };
    default:
      return { title: t('sync.failure.rejected'), reason: getErrorCodeMessage(errorCode ?? '') };
  }
}

/** An edit cannot be saved again until its record exists, on the device or in the same group. */
export function canReapply({ changes }: ChangeGroup): boolean {
  const insertedIds = changes.filter(({ op }) => op === 'insert').map(({ recordId }) => recordId);
  return changes.every(
    ({ current, recordId }) => current !== null || insertedIds.includes(recordId),
  );
}
