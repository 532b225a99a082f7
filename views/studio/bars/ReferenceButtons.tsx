import type {FC} from 'react';
import {Image, View} from 'react-native';
import {IconButton} from '../../../components/icons/IconButton';
import {sharedMessages} from '../../../components/messages';
import {useThumbnailUri} from '../../../components/study-grid/useThumbnailUri';
import {TouchTarget} from '../../../components/TouchTarget';
import type {Study} from '../../../domain/study';
import {useFormatText} from '../../../helpers/text';
import {createStyleHook} from '../../../helpers/theme';
import {useNavigation} from '../../../helpers/useNavigation';

const useLocalStyles = createStyleHook(({color, size}) => ({
  frame: {
    width: 28,
    height: 28,
    overflow: 'hidden',
    borderRadius: size.radius,
    borderWidth: 1.5,
    borderColor: color.text,
  },
  thumbnail: {flex: 1},
}));

interface IReferenceButtonsProps {
  reference: Study;
}

export const ReferenceButtons: FC<IReferenceButtonsProps> = ({reference}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const {pushScreen, compareWithLive} = useNavigation();
  const uri = useThumbnailUri(reference);
  return (
    <>
      <TouchTarget
        aria-label={formatText(sharedMessages['study.reference'])}
        onPress={() =>
          pushScreen({name: 'studyViewer', props: {studyId: reference.id}})
        }>
        <View style={styles.frame}>
          {uri && <Image aria-hidden source={{uri}} style={styles.thumbnail} />}
        </View>
      </TouchTarget>
      <IconButton
        icon="block"
        label={formatText(sharedMessages['action.compare'])}
        onPress={() => compareWithLive(reference.id)}
      />
    </>
  );
};
