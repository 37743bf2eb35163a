import type { LocalChange } from '@/services/records/RecordWriter';

export interface LoggedChange extends LocalChange {
  id: string;
  deviceName: string;
  /** A word that is unique to the change's edit, which appends it to any text that it writes. */
  marker: string;
}

/** What happened during a run, recorded outside the devices and the server. */
export class SimulationLog {
  readonly changes: LoggedChange[] = [];
  readonly errors: string[] = [];
  readonly faultCounts: Record<string, number> = {};

  countFault(faultName: string, count = 1): void {
    this.faultCounts[faultName] = (this.faultCounts[faultName] ?? 0) + count;
  }
}
