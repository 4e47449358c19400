import { colors, Column, spacing } from '@liftbar/ui';
import { HeaderHeightContext } from 'expo-router/react-navigation';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScrollProps {
  onRefresh?: () => Promise<unknown>;
  /** There is no navigation bar above. */
  headless?: boolean;
}

function useScrollProps({ onRefresh, headless }: ScrollProps) {
  const insets = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  function refresh() {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }
  return {
    tabIndex: 0 as const,
    keyboardShouldPersistTaps: 'handled' as const,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    ),
    contentContainerStyle: [
      styles.content,
      { paddingBottom: insets.bottom + spacing.edge },
      headless && { paddingTop: insets.top + spacing.xl },
    ],
  };
}

function AboveKeyboard({ children }: { children: ReactNode }) {
  const headerHeight = useContext(HeaderHeightContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.screen}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

export function Screen({
  children,
  ...scroll
}: ScrollProps & { children: ReactNode }) {
  return (
    <AboveKeyboard>
      <ScrollView {...useScrollProps(scroll)}>
        <Column>{children}</Column>
      </ScrollView>
    </AboveKeyboard>
  );
}

export interface ListScreenProps<Item>
  extends
    ScrollProps,
    Pick<
      FlatListProps<Item>,
      | 'data'
      | 'renderItem'
      | 'keyExtractor'
      | 'onEndReached'
      | 'initialNumToRender'
    > {
  header?: ReactNode;
  empty?: ReactElement;
  footer?: ReactNode;
}

// Not `gap`: a list that finds no row at its scroll offset draws them all.
function Separator() {
  return <View style={styles.separator} />;
}

/** A screen that draws only the rows near the view. */
export function ListScreen<Item>({
  header,
  empty,
  footer,
  onRefresh,
  ...list
}: ListScreenProps<Item>) {
  return (
    <AboveKeyboard>
      <FlatList
        {...useScrollProps({ onRefresh })}
        {...list}
        windowSize={7}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
        ListEmptyComponent={empty}
        ListFooterComponent={<Column style={styles.separator}>{footer}</Column>}
      />
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingBottom: spacing.md },
  separator: { paddingTop: spacing.md },
  content: {
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.xs,
  },
});
