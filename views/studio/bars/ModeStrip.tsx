import {useEffect, useRef, useState, type FC} from 'react';
import {ScrollView, View} from 'react-native';
import {MODE_IDS, type ModeId} from '../../../domain/modes';
import {listCompactModes} from '../../../domain/modeStrip';
import {useFormatText} from '../../../helpers/text';
import {createStyleHook} from '../../../helpers/theme';
import {useLayoutBounds} from '../../../helpers/useLayoutBounds';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {selectActiveMode, selectIsUnlocked} from '../../../store/selectors';
import {selectStripExpanded, setStripExpanded} from '../../../store/session';
import {messages} from '../messages';
import {ModeTab} from './ModeTab';
import {StripItem} from './StripItem';

const useLocalStyles = createStyleHook(({color, size}) => ({
  strip: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 780,
  },
  compactStrip: {maxWidth: size.maxFormWidth},
  grow: {flexGrow: 1},
  moreButton: {borderLeftWidth: 1, borderColor: color.control},
  expandedTab: {paddingHorizontal: 10},
}));

interface IModeStripProps {
  /** Called by More when the expanded strip is locked. */
  onListModes: () => void;
}

export const ModeStrip: FC<IModeStripProps> = ({onListModes}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const dispatch = useStoreDispatch();
  const activeMode = useStoreSelector(selectActiveMode);
  const canExpand = useStoreSelector(state =>
    selectIsUnlocked(state, 'expandedStrip'),
  );
  const isExpanded = useStoreSelector(selectStripExpanded) && canExpand;

  const scrollView = useRef<ScrollView>(null);
  const [{width: visibleWidth}, handleLayout] = useLayoutBounds();
  const [tabCenters, setTabCenters] = useState<Partial<Record<ModeId, number>>>(
    {},
  );
  const scrollOffset = Math.max(
    0,
    (tabCenters[activeMode] ?? 0) - visibleWidth / 2,
  );
  useEffect(() => {
    scrollView.current?.scrollTo({x: scrollOffset});
  }, [scrollOffset]);

  return (
    <View style={[styles.strip, !isExpanded && styles.compactStrip]}>
      <ScrollView
        ref={scrollView}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.grow}
        onLayout={handleLayout}>
        {(isExpanded ? MODE_IDS : listCompactModes(activeMode)).map(modeId => (
          <ModeTab
            key={modeId}
            modeId={modeId}
            style={[styles.grow, isExpanded && styles.expandedTab]}
            onLayout={({nativeEvent: {layout}}) =>
              setTabCenters(centers => ({
                ...centers,
                [modeId]: layout.x + layout.width / 2,
              }))
            }
          />
        ))}
      </ScrollView>
      <StripItem
        style={styles.moreButton}
        aria-expanded={isExpanded}
        icon={isExpanded ? 'double-left' : 'double-right'}
        label={formatText(messages[isExpanded ? 'strip.less' : 'strip.more'])}
        onPress={
          canExpand
            ? () => dispatch(setStripExpanded(!isExpanded))
            : onListModes
        }
      />
    </View>
  );
};
