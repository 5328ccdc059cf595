import { Image } from 'expo-image';
import { createContext, useContext, useState } from 'react';
import { View } from 'react-native';
import { isPermissionGranted } from '@/domain/permission';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

/** The permission status. Without access, every `Photo` shows its placeholder. */
export const PhotoAccessContext = createContext('undetermined');

/** A photo from the library. The control or row around it carries the label. */
export function Photo({
  uri,
  contentFit = 'cover',
  isOutlined = true,
  isFaded,
  isZoomable,
  placeholder,
  style,
}) {
  const styles = useStyles();
  const permissionStatus = useContext(PhotoAccessContext);
  // A list recycles this component, and changed access can make a photo
  // readable again, so a failure applies to one source only.
  const sourceKey = `${permissionStatus}:${uri}`;
  const [failedSourceKey, setFailedSourceKey] = useState(null);
  const isAvailable =
    isPermissionGranted(permissionStatus) && failedSourceKey !== sourceKey;

  return (
    <View style={[styles.frame, isOutlined && styles.outlined, style]}>
      {isAvailable ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit={contentFit}
          // A disk cache would keep copies of photos after access is revoked.
          cachePolicy="memory"
          recyclingKey={sourceKey}
          onError={() => setFailedSourceKey(sourceKey)}
          style={[
            styles.image,
            isFaded && styles.faded,
            isZoomable && styles.oversampled,
          ]}
        />
      ) : (
        <View testID="photo-placeholder">
          {placeholder ?? <Icon name="imageOff" color="textMuted" />}
        </View>
      )}
    </View>
  );
}
