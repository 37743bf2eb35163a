import { v7 as generateUuidV7 } from 'uuid';

import type { ServiceDependencies } from '@/types/dependencies';
import type { SqliteConnection } from '@/types/device/storage';

import { createFakeAppLockDevice } from './fakes/appLockDevice';
import { createFakeContactPicker } from './fakes/contactPicker';
import { createFakeDocumentSharer } from './fakes/documentSharer';
import { createFakeFileTransfer } from './fakes/fileTransfer';
import { createFakePhotoDevice } from './fakes/photoDevice';
import { createFakePushGateway } from './fakes/pushGateway';
import {
  createFakeSecureStore,
  createFakeSystemEvents,
  createFakeSystemLinks,
} from './fakes/system';
import { openNodeConnection } from './sqlite';

export type Transport = Pick<ServiceDependencies, 'httpAdapter' | 'connectRealtime'> & {
  apiUrl?: string;
};

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;

/** A phone's hardware. Its database and secure store persist from one runtime to the next. */
export function createFakeDependencies(
  transport: Transport,
  connection: SqliteConnection = openNodeConnection(),
) {
  const reportedErrors: unknown[] = [];
  return {
    apiUrl: transport.apiUrl ?? 'https://api.example.com',
    deviceName: 'Test phone',
    httpAdapter: transport.httpAdapter,
    connectRealtime: transport.connectRealtime,
    connection,
    openConnection: async () => connection,
    generateId: (): string => generateUuidV7(),
    reportedErrors,
    reportError: (error: unknown) => void reportedErrors.push(error),
    secureStore: createFakeSecureStore(),
    systemEvents: createFakeSystemEvents(),
    systemLinks: createFakeSystemLinks(),
    pushGateway: createFakePushGateway(),
    photoDevice: createFakePhotoDevice(),
    contactPicker: createFakeContactPicker(),
    appLockDevice: createFakeAppLockDevice(),
    documentSharer: createFakeDocumentSharer(),
    fileTransfer: createFakeFileTransfer(),
  };
}
