import { useMemo, useState } from 'react';

import type { AssigneeScope, DiaryMode } from '@/constants/preferences';
import { useAgencySession } from '@/context/SessionContext';
import type { DiaryFilter } from '@/types/diary';
import { getStartOfDay, isSameDay } from '@/utils/dates';
import { getAdjacentPeriodDay, getPeriodDays, type PeriodDirection } from '@/utils/diaryPeriods';

import { useToday } from './useClock';
import { useActiveMembers } from './useMembers';
import { usePreference } from './usePreference';

export interface DiarySelection {
  mode: DiaryMode;
  scope: AssigneeScope;
  /** The colleague that the Branch scope is filtered to. */
  colleagueId: string | null;
  selectedDay: Date;
  filter: DiaryFilter;
  setMode: (mode: DiaryMode) => void;
  setScope: (scope: AssigneeScope) => void;
  setColleagueId: (colleagueId: string | null) => void;
  selectDay: (day: Date) => void;
  shiftPeriod: (direction: PeriodDirection) => void;
}

export function useDiarySelection(): DiarySelection {
  const { memberId } = useAgencySession();
  const today = useToday();
  const [mode, setMode] = usePreference('diaryMode');
  const [scope, saveScope] = usePreference('diaryScope');
  const members = useActiveMembers();
  const [chosenColleagueId, setColleagueId] = useState<string | null>(null);
  // Null follows `today`, so a diary left open moves on at midnight.
  const [chosenDay, setChosenDay] = useState<Date | null>(null);

  const selectedDay = chosenDay ?? today;
  const colleagueId = members.find(({ id }) => id === chosenColleagueId)?.id ?? null;
  const assigneeId = scope === 'mine' ? memberId : colleagueId;
  const filter = useMemo(
    () => ({ days: getPeriodDays(mode, selectedDay), assigneeId }),
    [mode, selectedDay, assigneeId],
  );

  function selectDay(day: Date): void {
    setChosenDay(isSameDay(day, today) ? null : getStartOfDay(day));
  }

  function setScope(newScope: AssigneeScope): void {
    setColleagueId(null);
    saveScope(newScope);
  }

  function shiftPeriod(direction: PeriodDirection): void {
    selectDay(getAdjacentPeriodDay(mode, selectedDay, direction, today));
  }

  return {
    mode,
    scope,
    colleagueId,
    selectedDay,
    filter,
    setMode,
    setScope,
    setColleagueId,
    selectDay,
    shiftPeriod,
  };
}
