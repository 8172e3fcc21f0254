import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { LoadMoreButton } from './LoadMoreButton';
import { ScreenFrame } from './ScreenFrame';
import { styles } from './styles';
import { useRefreshControl } from './useRefreshControl';
import { OfflineBanner } from '../OfflineBanner/OfflineBanner';
import { ResourceView } from '../ResourceView/ResourceView';

// FlashList would otherwise anchor on a visible row, and hide new rows above it after a filter change.
const CONTENT_POSITION = { disabled: true };

/**
 * A screen whose content is a virtualised list of `items`. Without items it shows the loading or error state of
 * `resource`, or else `emptyState`. A paged resource loads its next page at the end. `listProps` go to FlashList.
 */
export function ListScreen({
  resource,
  items,
  renderItem,
  keyExtractor,
  listHeader,
  emptyState,
  listProps,
  ...frameProps
}) {
  const refreshControl = useRefreshControl(resource);
  return (
    <ScreenFrame {...frameProps}>
      <FlashList
        data={items}
        keyExtractor={keyExtractor}
        renderItem={(itemInfo) => <View style={styles.listColumn}>{renderItem(itemInfo)}</View>}
        ListHeaderComponent={
          <View style={[styles.listColumn, styles.belowHeader]}>
            <OfflineBanner resource={resource} style={styles.listHeader} />
            {listHeader && <View style={styles.listHeader}>{listHeader}</View>}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.listColumn}>
            {resource ? <ResourceView resource={resource}>{() => emptyState}</ResourceView> : emptyState}
          </View>
        }
        ListFooterComponent={
          <View style={styles.content}>
            {resource?.hasNextPage && <LoadMoreButton resource={resource} />}
          </View>
        }
        onEndReached={resource?.loadNextPage}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={CONTENT_POSITION}
        {...listProps}
      />
    </ScreenFrame>
  );
}
