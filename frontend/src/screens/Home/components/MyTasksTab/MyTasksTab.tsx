import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TaskList } from '../../../../components/TaskList/TaskList';
import { useRefreshControl } from '../../../../hooks/useRefreshControl';
import { useServices } from '../../../../hooks/useServices';
import { useStoreSelector } from '../../../../hooks/useStoreSelector';
import { useThemedStyles } from '../../../../hooks/useThemedStyles';
import { selectHomeSections } from '../../../../redux/selectors/homeSelectors';
import { AlertPermissionBanner } from '../AlertPermissionBanner/AlertPermissionBanner';
import { EmptyListState } from './EmptyListState';
import { buildStyles } from './MyTasksTab.styles';
import { RejectedEditsBanner } from './RejectedEditsBanner';

function Banners(): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.banners}>
      <AlertPermissionBanner position="list" />
      <RejectedEditsBanner />
    </View>
  );
}

export function MyTasksTab(): ReactElement {
  const { synchronizer } = useServices();
  const refreshControl = useRefreshControl(synchronizer.requestSync);
  const sections = useStoreSelector(selectHomeSections);
  return (
    <TaskList
      sections={sections}
      ListHeaderComponent={Banners}
      ListEmptyComponent={EmptyListState}
      refreshControl={refreshControl}
    />
  );
}
