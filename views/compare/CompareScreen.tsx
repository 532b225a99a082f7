import {useMemo, useState, type FC} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../components/icons/IconButton';
import {sharedMessages} from '../../components/messages';
import {ScreenLayout} from '../../components/ScreenLayout';
import {getSplitLayout} from '../../domain/geometry/splitLayout';
import {useFormatText} from '../../helpers/text';
import {createStyleHook} from '../../helpers/theme';
import {useLayoutBounds} from '../../helpers/useLayoutBounds';
import {useWindowClass} from '../../helpers/useWindowClass';
import type {IRouteProps} from '../../services/navigator';
import {ComparePane} from './ComparePane';
import {Divider} from './Divider';
import {messages} from './messages';

const useLocalStyles = createStyleHook(() => ({panes: {flex: 1}}));

export const CompareScreen: FC<IRouteProps['compare']> = ({initialSources}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const isStacked = useWindowClass() === 'portraitPhone';
  const [bounds, handleLayout] = useLayoutBounds();
  const [fraction, setFraction] = useState(0.5);
  const [isSwapped, setIsSwapped] = useState(false);
  const {panes, divider, length} = useMemo(
    () => getSplitLayout(bounds, fraction, isStacked),
    [bounds, fraction, isStacked],
  );

  return (
    <ScreenLayout
      title={formatText(sharedMessages['action.compare'])}
      navigationButton="back"
      actions={
        <IconButton
          icon="retweet"
          label={formatText(messages['action.swap'])}
          onPress={() => setIsSwapped(!isSwapped)}
        />
      }>
      <View style={styles.panes} onLayout={handleLayout}>
        <ComparePane
          initialSource={initialSources[0]}
          area={panes[isSwapped ? 1 : 0]}
        />
        <ComparePane
          initialSource={initialSources[1]}
          area={panes[isSwapped ? 0 : 1]}
        />
        <Divider
          rect={divider}
          isStacked={isStacked}
          trackLength={length}
          fraction={fraction}
          onChange={setFraction}
        />
      </View>
    </ScreenLayout>
  );
};
