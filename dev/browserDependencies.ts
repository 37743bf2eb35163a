import { connectRealtime } from '@/services/api/realtime';
import { generateId } from '@/services/device/ids';
import { openEncryptedConnection } from '@/services/device/sqlite';
import type { Dependencies } from '@/types/dependencies';
import { TextInput } from 'react-native';

import { getDevApiUrl } from './apiUrl';
import { createBrowserAppLockDevice } from './stand-ins/appLockDevice';
import { BrowserDatePicker } from './stand-ins/BrowserDatePicker';
import { createBrowserContactPicker } from './stand-ins/contactPicker';
import { createBrowserDocumentSharer } from './stand-ins/documentSharer';
import { createBrowserFileTransfer } from './stand-ins/fileTransfer';
import { PhoneFrame } from './stand-ins/PhoneFrame';
import { createBrowserPhotoDevice } from './stand-ins/photoDevice';
import { createBrowserPushGateway } from './stand-ins/pushGateway';
import {
  browserSecureStore,
  browserSystemEvents,
  browserSystemLinks,
  browserSystemUi,
} from './stand-ins/system';

export function createBrowserDependencies(): Dependencies {
  return {
    // End-to-end tests store the address of their own server.
    apiUrl: localStorage.getItem('fanlight.apiUrl') ?? getDevApiUrl(window.location.hostname),
    deviceName: 'Browser preview',
    httpAdapter: 'xhr',
    connectRealtime,
    openConnection: () => openEncryptedConnection(browserSecureStore),
    generateId,
    reportError: console.error,
    secureStore: browserSecureStore,
    systemEvents: browserSystemEvents,
    systemLinks: browserSystemLinks,
    pushGateway: createBrowserPushGateway(),
    photoDevice: createBrowserPhotoDevice(),
    contactPicker: createBrowserContactPicker(),
    appLockDevice: createBrowserAppLockDevice(),
    documentSharer: createBrowserDocumentSharer(),
    fileTransfer: createBrowserFileTransfer(),
    systemUi: browserSystemUi,
    DatePicker: BrowserDatePicker,
    SafeAreaProvider: PhoneFrame,
    SheetTextInput: TextInput,
  };
}
