import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** iOS has no trait for "tab" or "tablist". It announces the children of a "tabbar" as tabs. */
const ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** The parent of controls that have the role "tab". */
export function TabListView(props: ViewProps): ReactNode {
  // Fabric mounts the children of a collapsable view as its siblings.
  return <View collapsable={false} {...ROLE_PROPS} {...props} />;
}
