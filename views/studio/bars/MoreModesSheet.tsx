import type {FC} from 'react';
import {WrappingRow} from '../../../components/forms/WrappingRow';
import {Sheet, type ISheetProps} from '../../../components/Sheet';
import {OVERFLOW_MODE_IDS} from '../../../domain/modeStrip';
import {useFormatText} from '../../../helpers/text';
import {createStyleHook} from '../../../helpers/theme';
import {messages} from '../messages';
import {ModeTab} from './ModeTab';

const useLocalStyles = createStyleHook(({color, size}) => ({
  tab: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingTop: 12,
    paddingBottom: 10,
    borderRadius: size.radius,
    backgroundColor: color.control,
  },
}));

export const MoreModesSheet: FC<ISheetProps> = sheetProps => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  return (
    <Sheet title={formatText(messages['strip.moreTitle'])} {...sheetProps}>
      <WrappingRow role="tablist">
        {OVERFLOW_MODE_IDS.map(modeId => (
          <ModeTab key={modeId} modeId={modeId} style={styles.tab} />
        ))}
      </WrappingRow>
    </Sheet>
  );
};
