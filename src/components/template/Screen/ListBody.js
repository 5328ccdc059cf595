import { FlashList } from '@shopify/flash-list';
import { Column } from '@/components/atoms';
import { useStyles } from './styles';

// FlashList otherwise follows its first visible row when the order changes.
const FIXED_SCROLL_OFFSET = { disabled: true };

/** A virtualized list below `children`. */
export function ListBody({ list: { key, footer, ...listProps }, children }) {
  const styles = useStyles();
  return (
    <FlashList
      key={key}
      {...listProps}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={styles.listContent}
      ListHeaderComponent={<Column gap="md">{children}</Column>}
      ListFooterComponent={<Column style={styles.listEnd}>{footer}</Column>}
    />
  );
}
