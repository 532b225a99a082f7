import type {FC} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FieldGroup} from '../../components/forms/FieldGroup';
import {Icon} from '../../components/icons/Icon';
import {sharedMessages} from '../../components/messages';
import {MODE_IDS, MODES} from '../../domain/modes';
import {useFormatText} from '../../helpers/text';
import {createStyleHook} from '../../helpers/theme';
import {messages} from './messages';

const TOOLS = [
  ...MODE_IDS.filter(modeId => !MODES[modeId].isFree).map(modeId => ({
    icon: MODES[modeId].icon,
    name: sharedMessages[`mode.${modeId}`],
  })),
  {icon: 'appstore', name: messages['tools.studies']} as const,
];

const useLocalStyles = createStyleHook(({size}) => ({
  list: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 12},
  tool: {
    minWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: size.gap,
    paddingRight: size.gap,
  },
}));

export const ToolList: FC = () => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  return (
    <FieldGroup title={formatText(messages['tools.title'])}>
      <View role="list" style={styles.list}>
        {TOOLS.map(({icon, name}) => (
          <View key={name.id} role="listitem" style={styles.tool}>
            <Icon name={icon} />
            <AppText>{formatText(name)}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="secondaryText">
        {formatText(messages['tools.free'])}
      </AppText>
    </FieldGroup>
  );
};
