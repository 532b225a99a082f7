import type {FC, ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type {Study} from '../../domain/study';
import {createStyleHook} from '../../helpers/theme';

const MAX_TILE_SIDE = 280;

const useLocalStyles = createStyleHook(() => ({cell: {padding: 1}}));

interface IStudyGridProps {
  studies: Study[];
  renderTile: (study: Study) => ReactElement;
}

/** A virtualized grid of square cells across the safe area's width. */
export const StudyGrid: FC<IStudyGridProps> = ({studies, renderTile}) => {
  const styles = useLocalStyles();
  const {left, right} = useSafeAreaInsets();
  const width = useSafeAreaFrame().width - left - right;
  const columnCount = Math.max(1, Math.ceil(width / MAX_TILE_SIDE));
  const side = width / columnCount;
  return (
    <FlatList
      // FlatList cannot change `numColumns` while mounted.
      key={columnCount}
      numColumns={columnCount}
      data={studies}
      initialNumToRender={5}
      windowSize={5}
      getItemLayout={(_data, index) => ({
        length: side,
        offset: side * index,
        index,
      })}
      renderItem={({item}) => (
        <View style={[styles.cell, {width: side, height: side}]}>
          {renderTile(item)}
        </View>
      )}
    />
  );
};
