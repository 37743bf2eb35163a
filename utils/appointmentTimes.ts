import { MAX_APPOINTMENT_HOURS } from '@/constants/limits';
import type { Appointment, AppointmentType } from '@/types/records';

import {
  addDays,
  addMinutes,
  countMinutesBetween,
  type DateInput,
  getMinuteOfDay,
  isSameDay,
  setMinuteOfDay,
} from './dates';

export type TimeRange = Pick<Appointment, 'starts_at' | 'ends_at'>;

/** The form values that decide an appointment's times. */
export interface Schedule extends TimeRange {
  type: AppointmentType;
  /** Once true, `ends_at` no longer follows `type` and `starts_at`. */
  isEndEdited: boolean;
}

export const MAX_DURATION_MINUTES = MAX_APPOINTMENT_HOURS * 60;

const DEFAULT_DURATION_MINUTES: Record<AppointmentType, number> = {
  viewing: 30,
  valuation: 60,
  inspection: 30,
  meeting: 30,
  other: 30,
};

function buildTimeRange(start: DateInput, durationMinutes: number): TimeRange {
  return {
    starts_at: new Date(start).toISOString(),
    ends_at: addMinutes(start, durationMinutes).toISOString(),
  };
}

export function getDurationMinutes(range: TimeRange): number {
  return countMinutesBetween(range.starts_at, range.ends_at);
}

export function isOvernight(range: TimeRange): boolean {
  return !isSameDay(range.starts_at, range.ends_at);
}

export function buildDefaultSchedule(type: AppointmentType, start: DateInput): Schedule {
  return { type, isEndEdited: false, ...buildTimeRange(start, DEFAULT_DURATION_MINUTES[type]) };
}

/** A saved appointment with a custom duration keeps it. */
export function changeType(schedule: Schedule, type: AppointmentType): Schedule {
  const hasDefaultDuration =
    getDurationMinutes(schedule) === DEFAULT_DURATION_MINUTES[schedule.type];
  return hasDefaultDuration && !schedule.isEndEdited
    ? buildDefaultSchedule(type, schedule.starts_at)
    : { ...schedule, type };
}

/** Keeps the duration, even after the end was edited. */
export function moveSchedule(schedule: Schedule, start: DateInput): Schedule {
  return { ...schedule, ...buildTimeRange(start, getDurationMinutes(schedule)) };
}

/** An edited end keeps its clock time, on the date of `start`. */
export function changeStart(schedule: Schedule, start: Date): Schedule {
  return schedule.isEndEdited
    ? setClockTimes(schedule, start, getMinuteOfDay(schedule.ends_at))
    : moveSchedule(schedule, start);
}

/** Uses only the clock time of `end`. */
export function changeEnd(schedule: Schedule, end: Date): Schedule {
  return setClockTimes(schedule, new Date(schedule.starts_at), getMinuteOfDay(end));
}

/** An end before `start` is usually a mistake, so only an overnight `schedule` stays overnight. */
function setClockTimes(schedule: Schedule, start: Date, endMinuteOfDay: number): Schedule {
  const nextDayEnd = isOvernight(schedule) ? findNextDayEnd(start, endMinuteOfDay) : null;
  return {
    ...schedule,
    starts_at: start.toISOString(),
    ends_at: (nextDayEnd ?? setMinuteOfDay(start, endMinuteOfDay)).toISOString(),
    isEndEdited: true,
  };
}

/** Returns `endMinuteOfDay` on the day after `start`, or null if that exceeds the longest duration. */
export function findNextDayEnd(start: DateInput, endMinuteOfDay: number): Date | null {
  const end = setMinuteOfDay(addDays(start, 1), endMinuteOfDay);
  return countMinutesBetween(start, end) <= MAX_DURATION_MINUTES ? end : null;
}

/** Ranges that only touch do not overlap. */
export function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  return (
    Date.parse(first.starts_at) < Date.parse(second.ends_at) &&
    Date.parse(second.starts_at) < Date.parse(first.ends_at)
  );
}

/** Moves `range` to the first gap that fits it. `bookedRanges` must be ordered by `starts_at`. */
export function findNextFreeRange(range: TimeRange, bookedRanges: TimeRange[]): TimeRange {
  return bookedRanges.reduce(
    (candidate, booked) =>
      isOverlapping(candidate, booked)
        ? buildTimeRange(booked.ends_at, getDurationMinutes(range))
        : candidate,
    range,
  );
}
