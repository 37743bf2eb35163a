import { Platform, type Role, type ViewProps } from 'react-native';

export const TAB_ROLE: Role = 'tab';

/** The `tabbar` trait makes VoiceOver count the view's native children as tabs. */
export const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});
