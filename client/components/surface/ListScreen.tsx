import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from "react";
import { RefreshControl, SectionList, StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";
import { useContentPadding } from "@/hooks/useContentPadding";

import { RowGroupItem } from "./RowGroupItem";
import { Screen, type ScreenLayoutProps } from "./Screen";
import { SectionTitle, type SectionTitleProps } from "./Section";

export interface ListItem {
  key: string;
  render: () => ReactElement;
}

export interface ListSection extends SectionTitleProps {
  key: string;
  data: ListItem[];
}

export interface ListScreenHandle {
  scrollToTop: () => void;
}

interface ListScreenProps extends ScreenLayoutProps {
  sections: ListSection[];
  /** Scrolls with the list, above and below the sections. */
  before?: ReactNode;
  after?: ReactNode;
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  onEndReached?: () => void;
  ref?: Ref<ListScreenHandle>;
}

/** A screen of virtualized row groups. */
export function ListScreen({
  sections,
  before,
  after,
  footer,
  refresh,
  onEndReached,
  ref,
}: ListScreenProps): ReactElement {
  const palette = usePalette();
  const padding = useContentPadding(!!footer);
  const listRef = useRef<SectionList<ListItem, ListSection>>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current?.getScrollResponder()?.scrollTo({ y: 0 }),
  }));

  return (
    <Screen footer={footer}>
      <SectionList
        ref={listRef}
        sections={sections}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        // A batch is one task, and a row with a swipe action takes about 7 ms without a JIT.
        maxToRenderPerBatch={4}
        contentContainerStyle={padding}
        ListHeaderComponent={<View style={styles.block}>{before}</View>}
        ListFooterComponent={
          after ? <View style={[styles.block, styles.after]}>{after}</View> : null
        }
        ListFooterComponentStyle={styles.remainingSpace}
        renderSectionHeader={({ section }) => (
          <SectionTitle title={section.title} action={section.action} />
        )}
        renderSectionFooter={() => <View style={styles.sectionEnd} />}
        renderItem={({ item, index, section }) => (
          <RowGroupItem index={index} rowCount={section.data.length}>
            {item.render()}
          </RowGroupItem>
        )}
        onEndReached={onEndReached}
        refreshControl={
          refresh && (
            <RefreshControl
              refreshing={refresh.isRefreshing}
              onRefresh={refresh.onRefresh}
              tintColor={palette.textSecondary}
              progressViewOffset={padding.paddingTop}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.lg },
  after: { flexGrow: 1, paddingTop: SPACING.md },
  remainingSpace: { flexGrow: 1 },
  sectionEnd: { height: SPACING.xs },
});
