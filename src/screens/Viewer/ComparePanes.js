import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Caption, FileName, Row } from '@/components/atoms';
import { MemberCheckbox, MemberStamp } from '@/components/molecules';
import { formatSizeAndDimensions } from '@/utils/format';
import { useLayoutSize } from '@/utils/useLayoutSize';
import { FullPhoto } from './FullPhoto';
import { useStyles } from './styles';
import { useSharedZoom } from './useSharedZoom';

function Pane({ member, zoom, size, onLayout, onToggle }) {
  const styles = useStyles();
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <View style={styles.fill}>
      <View onLayout={onLayout} style={styles.stage}>
        <Animated.View style={[styles.zoomLayer, zoomStyle]}>
          {size && <FullPhoto asset={member.asset} bounds={size} />}
        </Animated.View>
        <MemberStamp
          isSelected={member.isSelected}
          isOnPhoto
          style={styles.paneStamp}
        />
        <MemberCheckbox member={member} onToggle={onToggle} />
      </View>
      <Row accessible canStack gap="xs" style={styles.paneCaption}>
        <FileName variant="captionStrong" isFlexible>
          {member.asset.filename}
        </FileName>
        <Caption>{formatSizeAndDimensions(member.asset)}</Caption>
      </Row>
    </View>
  );
}

/** Two photos under one gesture surface, which zooms and pans both. */
export function ComparePanes({ members, onToggle }) {
  const styles = useStyles();
  const [surfaceSize, handleSurfaceLayout] = useLayoutSize();
  const [paneSize, handlePaneLayout] = useLayoutSize();
  const { zoom, gesture } = useSharedZoom(
    paneSize,
    surfaceSize && surfaceSize.height / members.length,
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={handleSurfaceLayout}
        style={styles.fill}
      >
        {members.map((member, index) => (
          <Pane
            key={index}
            member={member}
            zoom={zoom}
            size={paneSize}
            onLayout={handlePaneLayout}
            onToggle={onToggle}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
