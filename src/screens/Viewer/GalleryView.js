import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { Caption, Column, FileName, Row } from '@/components/atoms';
import {
  Button,
  IconButton,
  MemberCheckbox,
  MemberStamp,
} from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import {
  formatDateTime,
  formatFolder,
  formatSizeAndDimensions,
  joinDetails,
} from '@/utils/format';
import { useLayoutSize } from '@/utils/useLayoutSize';
import { ToastHost } from '../common/ToastHost';
import { useToggleMember } from '../common/useToggleMember';
import { FullPhoto } from './FullPhoto';
import { useStyles } from './styles';

function PhotoDetails({ member, onToggle }) {
  const styles = useStyles();
  const { asset, isSelected } = member;
  return (
    <ScrollView style={styles.details}>
      <Row canStack style={styles.detailsRow}>
        <Column accessible isFlexible>
          <FileName>{asset.filename}</FileName>
          <Caption>{formatSizeAndDimensions(asset)}</Caption>
        </Column>
        <Row>
          <MemberStamp isSelected={isSelected} />
        </Row>
      </Row>
      <Caption>
        {joinDetails([
          formatDateTime(asset.createdAt),
          formatFolder(asset.folder),
        ])}
      </Caption>
      <MemberCheckbox member={member} onToggle={onToggle} />
    </ScrollView>
  );
}

/** One photo at a time: swipe, pinch and double-tap. */
export function GalleryView({
  group,
  members,
  index,
  onIndexChange,
  onCompare,
  onClose,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const galleryRef = useRef(null);
  const [initialIndex] = useState(index);
  const [bounds, handleLayout] = useLayoutSize();
  const toggleMember = useToggleMember(group);
  const renderPhoto = useCallback(
    ({ asset }) => <FullPhoto asset={asset} bounds={bounds} />,
    [bounds],
  );
  const showIndex = nextIndex => {
    galleryRef.current?.setIndex(nextIndex);
    onIndexChange(nextIndex);
  };
  const position = t('common.position', {
    position: index + 1,
    total: members.length,
  });

  return (
    <Screen
      isFixed
      header={
        <Header title={t('viewer.title')} detail={position} onClose={onClose} />
      }
      overlay={<ToastHost />}
    >
      <View onLayout={handleLayout} style={styles.stage}>
        {bounds && (
          <Gallery
            ref={galleryRef}
            data={members}
            initialIndex={initialIndex}
            windowSize={3}
            renderItem={renderPhoto}
            onIndexChange={onIndexChange}
          />
        )}
      </View>
      <Column gap="md" style={styles.controls}>
        <PhotoDetails member={members[index]} onToggle={toggleMember} />
        <Row>
          <IconButton
            icon="chevronLeft"
            label={t('viewer.previous')}
            isDisabled={index === 0}
            onPress={() => showIndex(index - 1)}
          />
          <Button
            isCompact
            variant="secondary"
            icon="columns"
            title={t('group.compare')}
            onPress={onCompare}
            style={styles.fill}
          />
          <IconButton
            icon="chevronRight"
            label={t('viewer.next')}
            isDisabled={index === members.length - 1}
            onPress={() => showIndex(index + 1)}
          />
        </Row>
      </Column>
    </Screen>
  );
}
