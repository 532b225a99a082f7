import type {FC} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useFormatText} from '../../../helpers/text';
import {createStyleHook} from '../../../helpers/theme';
import {useAnnouncement} from '../../../helpers/useAnnouncement';
import type {IMainControlProps} from '../controls/controlProps';
import {messages} from '../messages';
import {useParam} from '../useParam';
import {useValueStep} from './useValueStep';
import {ValueStrip} from './ValueStrip';

const useLocalStyles = createStyleHook(() => ({
  control: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
  },
}));

export const ValueControl: FC<IMainControlProps> = ({
  isVertical,
  toneSample,
}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const [isStripVisible] = useParam('valueStripVisible');
  const step = useValueStep(toneSample);
  const text =
    step === null
      ? formatText(messages['value.hint'])
      : formatText(messages['value.reading'], {step});
  useAnnouncement(text);
  return (
    <View style={styles.control}>
      <AppText variant={isVertical ? 'bar' : 'body'} isCentered>
        {text}
      </AppText>
      {isStripVisible && (
        <ValueStrip markedStep={step} isVertical={isVertical} />
      )}
    </View>
  );
};
