import { useMemo } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { useDependencies } from '@/context/DependenciesContext';
import { t } from '@/locales';
import { writeClipboard } from '@/services/device/clipboard';
import type { SystemLinks } from '@/types/device/system';
import { getDialString } from '@/utils/phones';

import { showErrorToast, showToast } from './toast';

export interface CallSubject {
  personId: string;
  propertyId?: string | null;
  dealId?: string | null;
}

/** The call that the user last started in the app, until it is logged or dismissed. */
export const useStartedCallStore = create<{ startedCall: CallSubject | null }>(() => ({
  startedCall: null,
}));

/** Each action resolves to whether the phone's app opened, and shows an error if it could not. */
interface ContactActions {
  startCall: (phone: string, subject?: CallSubject) => Promise<boolean>;
  composeText: (phone: string, body?: string) => Promise<boolean>;
  composeEmail: (email: string, draft?: { subject: string; body: string }) => Promise<boolean>;
}

function createContactActions(systemLinks: SystemLinks): ContactActions {
  async function openUrl(url: string): Promise<boolean> {
    try {
      return await systemLinks.openUrl(url);
    } catch {
      showToast({ tone: 'error', message: t('errors.noAppForLink') });
      return false;
    }
  }

  return {
    async startCall(phone, subject) {
      const isOpened = await openUrl(`tel:${getDialString(phone)}`);
      if (isOpened && subject) {
        useStartedCallStore.setState({ startedCall: subject });
      }
      return isOpened;
    },

    composeText(phone, body) {
      const separator = Platform.OS === 'ios' ? '&' : '?';
      const query = body ? `${separator}body=${encodeURIComponent(body)}` : '';
      return openUrl(`sms:${getDialString(phone)}${query}`);
    },

    composeEmail(email, draft) {
      const address = email.split('@').map(encodeURIComponent).join('@');
      const query = draft
        ? `?subject=${encodeURIComponent(draft.subject)}&body=${encodeURIComponent(draft.body)}`
        : '';
      return openUrl(`mailto:${address}${query}`);
    },
  };
}

export function useContactActions(): ContactActions {
  const { systemLinks } = useDependencies();
  return useMemo(() => createContactActions(systemLinks), [systemLinks]);
}

export function copyText(text: string, message: string = t('common.copied')): Promise<void> {
  return writeClipboard(text).then(() => showToast({ message }), showErrorToast);
}
