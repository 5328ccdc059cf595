import { View } from 'react-native';
import { Landscape, Photo } from '@/components/atoms';
import { useStyles } from './styles';

/** An instant print of the photo at `uri`, or of the drawn landscape. */
export function Print({ pictureSize, uri, isMuted }) {
  const styles = useStyles();
  const margins = {
    padding: pictureSize * 0.06,
    paddingBottom: pictureSize * 0.18,
  };
  return (
    <View style={[styles.paper, margins]}>
      <View style={styles.picture}>
        <Landscape size={pictureSize} isMuted={isMuted} />
        {uri && (
          <Photo
            uri={uri}
            isOutlined={false}
            placeholder={false}
            style={styles.photo}
          />
        )}
      </View>
    </View>
  );
}
