import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme';
import { useLayoutSize } from '@/utils/useLayoutSize';
import { Footer } from './Footer';
import { ListBody } from './ListBody';
import { useStyles } from './styles';

/**
 * The frame of every screen: safe areas, a header, scrolling content and a
 * fixed main button. At large text sizes, the button's surroundings scroll too.
 *
 * @param {object} props
 * @param {object} [props.list] FlashList props, plus `footer`. The children
 *   then form the list's header.
 * @param {object} [props.footer] The element `action`, and the optional
 *   elements `above`, `beside` and `below` it.
 * @param {import('react').ReactNode} [props.overlay] Floats above the footer.
 * @param {boolean} [props.isFixed] The children fill the screen and do not scroll.
 */
export function Screen({ header, list, footer, overlay, isFixed, children }) {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);

  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  const canScroll =
    Boolean(list) || Math.floor(contentHeight) > viewportSize?.height;
  const fixedFooterParts =
    footer && isLargeText ? { action: footer.action } : footer;
  const { beside, above, below } = footer && isLargeText ? footer : {};

  const renderBody = () => {
    if (isFixed) return children;
    if (list) {
      // The end of a long list is too far away for totals and warnings.
      return (
        <ListBody list={list}>
          {beside}
          {above}
          {below}
          {children}
        </ListBody>
      );
    }
    return (
      <ScrollView
        tabIndex={0}
        onLayout={handleViewportLayout}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        contentContainerStyle={styles.scrollContent}
      >
        {children}
        {beside}
        {above}
        {below}
      </ScrollView>
    );
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, safeArea]}>
        {header}
        <View style={isFixed ? styles.fill : styles.body}>
          {renderBody()}
          <View style={styles.overlay}>{overlay}</View>
        </View>
        {footer && <Footer {...fixedFooterParts} hasBorder={canScroll} />}
      </View>
    </KeyboardAvoidingView>
  );
}
