import { Platform, type Role, type ViewProps } from 'react-native';

/** React Native maps the `tab` role to no iOS trait, so VoiceOver would read a tab as text. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';

/** The `tabbar` trait makes VoiceOver count the view's native children as tabs. */
export const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});
