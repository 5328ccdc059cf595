import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useStores } from '@/store';
import { ThemeProvider } from '@/theme';
import { CompareView } from './CompareView';
import { GalleryView } from './GalleryView';

const GroupViewer = observer(function GroupViewer({ group, params, onClose }) {
  const members = useStores().selection.getMembers(group);
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      members.findIndex(member => member.asset.id === params.assetId),
    ),
  );
  const [isComparing, setIsComparing] = useState(params.isComparing);
  const viewProps = { group, members, index, onIndexChange: setIndex, onClose };
  return isComparing ? (
    <CompareView {...viewProps} />
  ) : (
    <GalleryView {...viewProps} onCompare={() => setIsComparing(true)} />
  );
});

/** Shows a group's photos full screen, always on a dark background. */
export const Viewer = observer(function Viewer({
  navigation,
  route: { params },
}) {
  const group = useStores().results.data.getGroup(params.groupId);
  return (
    <ThemeProvider scheme="dark">
      <StatusBar style="light" />
      {group && (
        <GroupViewer
          group={group}
          params={params}
          onClose={navigation.goBack}
        />
      )}
    </ThemeProvider>
  );
});
