import { createStore } from 'zustand/vanilla';

import { DEFAULT_PREFERENCES, type Preferences } from '@/constants/preferences';

import type { Database } from './database/database';
import { readDeviceState, updateDeviceState } from './deviceState.service';

/** Holds the preferences in memory, so that screens read them synchronously. */
export class PreferenceStore {
  readonly state = createStore<Preferences>(() => DEFAULT_PREFERENCES);

  constructor(private readonly database: Database) {}

  async loadPreferences(): Promise<void> {
    const { preferences } = await readDeviceState(this.database.reader);
    this.state.setState({ ...DEFAULT_PREFERENCES, ...preferences });
  }

  async savePreferences(changes: Partial<Preferences>): Promise<void> {
    this.state.setState(changes);
    const preferences = this.state.getState();
    await this.database.runTransaction((transaction) =>
      updateDeviceState(transaction, { preferences }),
    );
  }
}
