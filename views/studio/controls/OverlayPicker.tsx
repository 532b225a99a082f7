import type {FC} from 'react';
import {ScrollView} from 'react-native';
import {GuideIcon} from '../../../components/icons/GuideIcon';
import {OVERLAYS} from '../../../domain/modeParams';
import {useFormatText} from '../../../helpers/text';
import {createStyleHook} from '../../../helpers/theme';
import {messages} from '../messages';
import {useParam} from '../useParam';
import {BarOption} from './BarOption';
import type {IMainControlProps} from './controlProps';

const useLocalStyles = createStyleHook(() => ({
  options: {flexGrow: 1, justifyContent: 'space-around'},
}));

export const OverlayPicker: FC<IMainControlProps> = ({isVertical}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const [selectedOverlay, setOverlay] = useParam('overlay');
  const [spiralCorner] = useParam('spiralCorner');
  return (
    <ScrollView
      horizontal={!isVertical}
      bounces={false}
      contentContainerStyle={styles.options}>
      {OVERLAYS.map(overlay => {
        const isSelected = overlay === selectedOverlay;
        return (
          <BarOption
            key={overlay}
            label={formatText(messages[`overlay.${overlay}`])}
            icon={
              <GuideIcon
                overlay={overlay}
                spiralCorner={spiralCorner}
                color={isSelected ? 'accent' : 'text'}
              />
            }
            isSelected={isSelected}
            onPress={() => setOverlay(overlay)}
          />
        );
      })}
    </ScrollView>
  );
};
