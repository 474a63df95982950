import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../utils/theme/spacing';

// FlashList would otherwise hold the old first row in place and hide what is added above it.
const FROM_THE_TOP = { disabled: true };

/** The body of a screen that is one long list. It scrolls to its top when `startAgainOn` changes. */
export function List<Item>({
  startAgainOn,
  ...props
}: FlashListProps<Item> & { startAgainOn?: unknown }) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [startAgainOn]);
  return (
    <FlashList
      {...props}
      ref={list}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACE.md } });
