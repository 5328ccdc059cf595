import { FlashList } from '@shopify/flash-list';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '@/components/atoms';
import { useTheme } from '@/theme';
import { useStyles } from './styles';

const SCROLL_PROPS = { keyboardShouldPersistTaps: 'handled' };

// FlashList otherwise follows its first visible row when the order changes.
const FIXED_SCROLL_OFFSET = { disabled: true };

function ScrollBody({ list, end, children }) {
  const styles = useStyles();
  if (!list) {
    return (
      <ScrollView
        {...SCROLL_PROPS}
        contentContainerStyle={styles.scrollContent}
      >
        {children}
        {end}
      </ScrollView>
    );
  }
  const { key, footer, ...listProps } = list;
  return (
    <FlashList
      key={key}
      {...SCROLL_PROPS}
      {...listProps}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={styles.listContent}
      ListHeaderComponent={<Column gap="md">{children}</Column>}
      ListFooterComponent={
        <Column gap="md" style={styles.listEnd}>
          {footer}
          {end}
        </Column>
      }
    />
  );
}

/**
 * The frame of every screen: safe areas, a header, scrolling content and a
 * fixed main button. At large text sizes, the button's surroundings scroll too.
 *
 * @param {object} props
 * @param {object} [props.list] FlashList props, plus `footer`. The children
 *   then form the list's header.
 * @param {object} [props.footer] The elements `action`, `above`, `beside` and
 *   `below`, and `hasBorder`.
 * @param {import('react').ReactNode} [props.overlay] Floats above the footer.
 * @param {boolean} [props.isFixed] The children fill the screen and do not scroll.
 */
export function Screen({ header, list, footer, overlay, isFixed, children }) {
  const { isLargeText, isShort } = useTheme();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  const fixedParts = isLargeText ? {} : footer;
  const scrollingParts = isLargeText && footer && (
    <Column gap="md">
      {footer.beside}
      {footer.above}
      {footer.below}
    </Column>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, safeArea]}>
        {header}
        <View style={isFixed ? styles.fill : styles.body}>
          {isFixed ? (
            children
          ) : (
            <ScrollBody list={list} end={scrollingParts}>
              {children}
            </ScrollBody>
          )}
          <View style={styles.overlay}>{overlay}</View>
        </View>
        {footer && (
          <View
            style={
              (footer.hasBorder || isLargeText || isShort) &&
              styles.footerBorder
            }
          >
            <Column gap="md" style={styles.footer}>
              {fixedParts.above}
              {fixedParts.beside ? (
                <Row>
                  <Column isFlexible>{fixedParts.beside}</Column>
                  {footer.action}
                </Row>
              ) : (
                footer.action
              )}
              {fixedParts.below}
            </Column>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
