import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType, PropsWithChildren } from 'react';
import type { TextInputProps } from 'react-native';

import type { AppLockDevice } from './device/appLock';
import type { ContactPicker } from './device/contacts';
import type { DocumentSharer } from './device/documents';
import type { FileTransfer } from './device/fileTransfer';
import type { PushGateway } from './device/notifications';
import type { PhotoDevice } from './device/photos';
import type { SecureStore, SqliteConnection } from './device/storage';
import type { SystemEvents, SystemLinks } from './device/system';
import type { SystemUi } from './device/systemUi';
import type { RealtimeConnection, RealtimeOptions } from './sync';

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  /** Receives `value` with its date or its time of day replaced, according to `mode`. */
  onSelect: (value: Date) => void;
}

/** What the services need. They run without React: in a background task, or in Node. */
export interface ServiceDependencies {
  apiUrl: string;
  deviceName: string | null;
  httpAdapter: CreateAxiosDefaults['adapter'];
  connectRealtime: (options: RealtimeOptions) => RealtimeConnection;
  openConnection: () => Promise<SqliteConnection>;
  generateId: () => string;
  reportError: (error: unknown) => void;
  secureStore: SecureStore;
  systemEvents: SystemEvents;
  systemLinks: SystemLinks;
  pushGateway: PushGateway;
  photoDevice: PhotoDevice;
  contactPicker: ContactPicker;
  appLockDevice: AppLockDevice;
  documentSharer: DocumentSharer;
  fileTransfer: FileTransfer;
}

/** Everything that an entry point passes to `Root`. */
export interface Dependencies extends ServiceDependencies {
  systemUi: SystemUi;
  DatePicker: ComponentType<DatePickerProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  SheetTextInput: ComponentType<TextInputProps>;
}
