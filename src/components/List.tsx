import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SPACE } from '../utils/theme/spacing';

// FlashList would otherwise hold the old first row in place and hide what is added above it.
const FROM_THE_TOP = { disabled: true };

/** The body of a screen that is one long list. It scrolls to its top when `startAgainOn` changes. */
export function List<Item>({
  startAgainOn,
  ...props
}: FlashListProps<Item> & { startAgainOn?: unknown }) {
  const list = useRef<FlashListRef<Item>>(null);
  const firstInSight = useRef(0);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [startAgainOn]);

  // Under another screen a browser gives rows no height, and FlashList would draw every one of them
  // to fill the view. So there the list is taken down, and comes back at the same row.
  const isDown = !useIsFocused() && Platform.OS === 'web';
  const startRow = useMemo(() => (isDown ? 0 : firstInSight.current), [isDown]);
  if (isDown) {
    return null;
  }
  return (
    <FlashList
      {...props}
      ref={list}
      initialScrollIndex={
        startRow > 0 && startRow < (props.data?.length ?? 0) ? startRow : undefined
      }
      onScroll={() => (firstInSight.current = list.current?.getFirstVisibleIndex() ?? 0)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACE.md } });
