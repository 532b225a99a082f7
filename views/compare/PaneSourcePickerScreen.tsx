import type {FC} from 'react';
import {ScreenLayout} from '../../components/ScreenLayout';
import {StudyGrid} from '../../components/study-grid/StudyGrid';
import {StudyTile} from '../../components/study-grid/StudyTile';
import {TextButton} from '../../components/TextButton';
import type {PaneSource} from '../../domain/comparePane';
import {useFormatText} from '../../helpers/text';
import {useNavigation} from '../../helpers/useNavigation';
import type {IRouteProps} from '../../services/navigator';
import {useStoreSelector} from '../../store/hooks';
import {selectAllCaptures} from '../../store/studies';
import {messages} from './messages';
import {useLiveSourceTitle} from './useLiveSourceTitle';

export const PaneSourcePickerScreen: FC<IRouteProps['paneSourcePicker']> = ({
  selectedSource,
  onSelect,
}) => {
  const formatText = useFormatText();
  const liveTitle = useLiveSourceTitle();
  const captures = useStoreSelector(selectAllCaptures);
  const {closeScreen} = useNavigation();

  const chooseSource = (source: PaneSource) => {
    onSelect(source);
    closeScreen();
  };

  return (
    <ScreenLayout
      title={formatText(messages['picker.title'])}
      navigationButton="close"
      bottomBar={
        <TextButton
          label={liveTitle}
          onPress={() => chooseSource({kind: 'live'})}
        />
      }>
      <StudyGrid
        studies={captures}
        renderTile={study => {
          const isSelected =
            selectedSource.kind === 'study' &&
            selectedSource.studyId === study.id;
          return (
            <StudyTile
              role="radio"
              aria-checked={isSelected}
              study={study}
              isSelected={isSelected}
              onPress={() => chooseSource({kind: 'study', studyId: study.id})}
            />
          );
        }}
      />
    </ScreenLayout>
  );
};
