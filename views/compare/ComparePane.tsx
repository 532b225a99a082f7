import {useState, type FC} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/icons/Icon';
import {PositionedView} from '../../components/PositionedView';
import {TouchTarget} from '../../components/TouchTarget';
import {useFormatStudyTitle} from '../../components/useFormatStudyTitle';
import {StudyViewport} from '../../components/viewport/StudyViewport';
import type {PaneSource} from '../../domain/comparePane';
import type {IRect} from '../../domain/geometry/types';
import {useFormatText} from '../../helpers/text';
import {createStyleHook} from '../../helpers/theme';
import {useNavigation} from '../../helpers/useNavigation';
import {useStoreSelector} from '../../store/hooks';
import {selectStudyById} from '../../store/studies';
import {LivePane} from './LivePane';
import {messages} from './messages';
import {useLiveSourceTitle} from './useLiveSourceTitle';

const useLocalStyles = createStyleHook(({color, size}) => ({
  // Above the divider's touch area, which overlaps the panes.
  header: {alignItems: 'flex-start', zIndex: 1},
  button: {maxWidth: '100%', paddingHorizontal: size.gap},
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: size.gap,
    paddingVertical: 5,
    borderRadius: size.radius,
    backgroundColor: color.control,
  },
  title: {flexShrink: 1},
}));

interface IComparePaneProps {
  initialSource: PaneSource;
  area: IRect;
}

/** Its canvas spans both panes, so moving the divider resizes no GPU surface. */
export const ComparePane: FC<IComparePaneProps> = ({initialSource, area}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const formatStudyTitle = useFormatStudyTitle();
  const liveTitle = useLiveSourceTitle();
  const {showModal} = useNavigation();
  const [source, setSource] = useState(initialSource);
  const study = useStoreSelector(state =>
    source.kind === 'study'
      ? selectStudyById(state, source.studyId)
      : undefined,
  );
  const title = study ? formatStudyTitle(study) : liveTitle;

  return (
    <>
      {study ? (
        <StudyViewport study={study} area={area} />
      ) : (
        <LivePane area={area} />
      )}
      <PositionedView rect={area} style={styles.header}>
        <TouchTarget
          aria-label={formatText(messages['source.change'], {title})}
          style={styles.button}
          onPress={() =>
            showModal({
              name: 'paneSourcePicker',
              props: {selectedSource: source, onSelect: setSource},
            })
          }>
          <View style={styles.tag}>
            <AppText variant="caption" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
            <Icon name="down" size={12} />
          </View>
        </TouchTarget>
      </PositionedView>
    </>
  );
};
