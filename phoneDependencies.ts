import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Constants from 'expo-constants';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { NativeDatePicker } from '@/components/form/NativeDatePicker';
import { connectRealtime } from '@/services/api/realtime';
import { createAppLockDevice } from '@/services/device/appLockDevice';
import { createContactPicker } from '@/services/device/contactPicker';
import { reportError } from '@/services/device/crashReporting';
import { createDocumentSharer } from '@/services/device/documentSharer';
import { createFileTransfer } from '@/services/device/fileTransfer';
import { generateId } from '@/services/device/ids';
import { createPhotoDevice } from '@/services/device/photoDevice';
import { createPushGateway } from '@/services/device/pushGateway';
import { secureStore } from '@/services/device/secureStore';
import { openEncryptedConnection } from '@/services/device/sqlite';
import { createSystemEvents } from '@/services/device/systemEvents';
import { systemLinks } from '@/services/device/systemLinks';
import { systemUi } from '@/services/device/systemUi';
import type { Dependencies } from '@/types/dependencies';

export function createPhoneDependencies(apiUrl: string): Dependencies {
  return {
    apiUrl,
    deviceName: Constants.deviceName ?? null,
    // Only the XHR adapter can upload a file by its URI.
    httpAdapter: 'xhr',
    connectRealtime,
    openConnection: () => openEncryptedConnection(secureStore),
    generateId,
    reportError,
    secureStore,
    systemEvents: createSystemEvents(apiUrl),
    systemLinks,
    pushGateway: createPushGateway(),
    photoDevice: createPhotoDevice(),
    contactPicker: createContactPicker(),
    appLockDevice: createAppLockDevice(),
    documentSharer: createDocumentSharer(),
    fileTransfer: createFileTransfer(),
    systemUi,
    DatePicker: NativeDatePicker,
    SafeAreaProvider,
    SheetTextInput: BottomSheetTextInput,
  };
}
