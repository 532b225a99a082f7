import type {FC} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/icons/IconButton';
import {sharedMessages} from '../../components/messages';
import {ScreenLayout} from '../../components/ScreenLayout';
import {useFormatStudyTitle} from '../../components/useFormatStudyTitle';
import {StudyViewport} from '../../components/viewport/StudyViewport';
import {formatStudyDate} from '../../domain/study';
import {useFormatText} from '../../helpers/text';
import {createStyleHook} from '../../helpers/theme';
import {useLayoutBounds} from '../../helpers/useLayoutBounds';
import {useNavigation} from '../../helpers/useNavigation';
import type {IRouteProps} from '../../services/navigator';
import {useStoreSelector} from '../../store/hooks';
import {selectStudyById} from '../../store/studies';
import {messages} from './messages';

const useLocalStyles = createStyleHook(({size}) => ({
  picture: {flex: 1},
  caption: {padding: size.gap},
}));

export const StudyViewerScreen: FC<IRouteProps['studyViewer']> = ({
  studyId,
}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const formatStudyTitle = useFormatStudyTitle();
  const {compareWithLive} = useNavigation();
  const [bounds, handleLayout] = useLayoutBounds();
  const study = useStoreSelector(state => selectStudyById(state, studyId));

  if (!study) {
    return (
      <ScreenLayout
        title={formatText(sharedMessages['study.missing'])}
        navigationButton="back"
      />
    );
  }
  return (
    <ScreenLayout
      title={formatStudyTitle(study)}
      navigationButton="back"
      actions={
        <IconButton
          icon="block"
          label={formatText(sharedMessages['action.compare'])}
          onPress={() => compareWithLive(studyId)}
        />
      }>
      <View style={styles.picture} onLayout={handleLayout}>
        <StudyViewport study={study} area={bounds} />
      </View>
      <AppText
        variant="caption"
        color="secondaryText"
        isCentered
        style={styles.caption}>
        {formatText(messages['viewer.caption'], {
          mode: formatText(sharedMessages[`mode.${study.modeId}`]),
          date: formatStudyDate(study.createdAt),
        })}
      </AppText>
    </ScreenLayout>
  );
};
