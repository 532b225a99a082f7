import type {FC} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {getValueStepGray, VALUE_STEP_COUNT} from '../../../domain/tone';
import {useFormatText} from '../../../helpers/text';
import {createStyleHook} from '../../../helpers/theme';
import {useStoreSelector} from '../../../store/hooks';
import {selectUserSettings} from '../../../store/settings';
import {messages} from '../messages';

const STEPS = Array.from({length: VALUE_STEP_COUNT}, (_, index) => index + 1);
/** Black and white text have equal contrast on this gray. */
const TEXT_COLOR_THRESHOLD = 118;

const useLocalStyles = createStyleHook(({color}) => ({
  horizontal: {flexDirection: 'row', height: 36},
  vertical: {flex: 1, flexDirection: 'column-reverse'},
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: 'transparent',
  },
  marked: {borderColor: color.accent},
}));

interface IValueStripProps {
  markedStep: number | null;
  isVertical: boolean;
}

export const ValueStrip: FC<IValueStripProps> = ({markedStep, isVertical}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const {valueDarkIsOne} = useStoreSelector(selectUserSettings);
  return (
    <View
      role="list"
      aria-label={formatText(messages['value.strip'])}
      style={isVertical ? styles.vertical : styles.horizontal}>
      {STEPS.map(step => {
        const gray = getValueStepGray(step, valueDarkIsOne);
        const isMarked = step === markedStep;
        return (
          <View
            key={step}
            accessible
            role="listitem"
            aria-selected={isMarked}
            style={[
              styles.swatch,
              {backgroundColor: `rgb(${gray}, ${gray}, ${gray})`},
              isMarked && styles.marked,
            ]}>
            <AppText
              variant="bar"
              color={gray < TEXT_COLOR_THRESHOLD ? 'text' : 'background'}>
              {step}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};
