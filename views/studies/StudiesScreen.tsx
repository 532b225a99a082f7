import {useState, type FC} from 'react';
import {View} from 'react-native';
import {AlertText} from '../../components/AlertText';
import {sharedMessages} from '../../components/messages';
import {ScreenLayout} from '../../components/ScreenLayout';
import {StatusMessage} from '../../components/StatusMessage';
import {StudyGrid} from '../../components/study-grid/StudyGrid';
import {StudyTile} from '../../components/study-grid/StudyTile';
import {TextButton} from '../../components/TextButton';
import type {Study} from '../../domain/study';
import {useFormatText} from '../../helpers/text';
import {createStyleHook} from '../../helpers/theme';
import {useNavigation} from '../../helpers/useNavigation';
import {useStoreSelector} from '../../store/hooks';
import {
  selectGalleryStudies,
  selectIsIndexUnreadable,
} from '../../store/studies';
import {messages} from './messages';
import {StudyOptions} from './StudyOptions';
import {useCompareSelection} from './useCompareSelection';

const useLocalStyles = createStyleHook(({color, size}) => ({
  notice: {padding: size.margin, backgroundColor: color.surface},
}));

export const StudiesScreen: FC = () => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const {pushScreen} = useNavigation();
  const studies = useStoreSelector(selectGalleryStudies);
  const isIndexUnreadable = useStoreSelector(selectIsIndexUnreadable);
  const {
    selectedIds,
    startSelection,
    endSelection,
    toggleStudy,
    compareSelection,
  } = useCompareSelection();
  const [editedStudy, setEditedStudy] = useState<Study | null>(null);

  const renderTile = (study: Study) => {
    const isSelected = selectedIds?.includes(study.id) ?? false;
    return selectedIds ? (
      <StudyTile
        study={study}
        isSelected={isSelected}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => toggleStudy(study.id)}
      />
    ) : (
      <StudyTile
        study={study}
        isSelected={false}
        accessibilityActions={[
          {name: 'options', label: formatText(messages['action.options'])},
        ]}
        onAccessibilityAction={() => setEditedStudy(study)}
        onLongPress={() => setEditedStudy(study)}
        onPress={() =>
          pushScreen({name: 'studyViewer', props: {studyId: study.id}})
        }
      />
    );
  };

  const layoutProps = selectedIds
    ? {
        title: formatText(messages['selection.title'], {
          count: selectedIds.length,
        }),
        actions: (
          <TextButton
            variant="plain"
            label={formatText(sharedMessages['action.cancel'])}
            onPress={endSelection}
          />
        ),
        bottomBar: (
          <TextButton
            variant="primary"
            label={formatText(sharedMessages['action.compare'])}
            disabled={selectedIds.length < 2}
            onPress={compareSelection}
          />
        ),
      }
    : {
        title: formatText(messages.title),
        actions: studies.length >= 2 && (
          <TextButton
            variant="plain"
            label={formatText(messages['selection.start'])}
            onPress={startSelection}
          />
        ),
      };

  return (
    <ScreenLayout navigationButton="back" {...layoutProps}>
      {isIndexUnreadable && (
        <View style={styles.notice}>
          <AlertText
            text={formatText(sharedMessages['error.indexUnreadable'])}
          />
        </View>
      )}
      {studies.length > 0 ? (
        <StudyGrid studies={studies} renderTile={renderTile} />
      ) : (
        <StatusMessage text={formatText(messages.empty)} />
      )}
      {editedStudy && (
        <StudyOptions
          study={editedStudy}
          onClose={() => setEditedStudy(null)}
        />
      )}
    </ScreenLayout>
  );
};
