import type {FC} from 'react';
import {AlertText} from '../../components/AlertText';
import {AppText} from '../../components/AppText';
import {CaptionedField} from '../../components/forms/CaptionedField';
import {Chip} from '../../components/forms/Chip';
import {ChipField} from '../../components/forms/ChipField';
import {FieldGroup} from '../../components/forms/FieldGroup';
import {FormColumn} from '../../components/forms/FormColumn';
import {RangeSlider} from '../../components/forms/RangeSlider';
import {SwitchField} from '../../components/forms/SwitchField';
import {sharedMessages} from '../../components/messages';
import {ScreenLayout} from '../../components/ScreenLayout';
import {MODE_IDS} from '../../domain/modes';
import {
  OVERLAY_COLORS,
  OVERLAY_OPACITY_RANGE,
  type UserSettings,
} from '../../domain/settings';
import {useFormatText} from '../../helpers/text';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectHasWriteFailed} from '../../store/runtime';
import {selectUserSettings, updateSettings} from '../../store/settings';
import {DefaultModeChip} from './DefaultModeChip';
import {messages} from './messages';
import {PurchaseSettings} from './PurchaseSettings';

export const SettingsScreen: FC = () => {
  const formatText = useFormatText();
  const dispatch = useStoreDispatch();
  const {overlayColor, overlayOpacity, valueDarkIsOne, keepAwake} =
    useStoreSelector(selectUserSettings);
  const hasWriteFailed = useStoreSelector(state =>
    selectHasWriteFailed(state, 'settings'),
  );
  const changeSettings = (changes: Partial<UserSettings>) => {
    dispatch(updateSettings(changes));
  };

  return (
    <ScreenLayout
      title={formatText(messages.title)}
      navigationButton="close"
      bottomBar={
        hasWriteFailed && (
          <AlertText
            text={formatText(sharedMessages['error.preferencesNotSaved'])}
          />
        )
      }>
      <FormColumn>
        <FieldGroup title={formatText(messages['studio.title'])}>
          <ChipField caption={formatText(messages['studio.defaultMode'])}>
            {MODE_IDS.map(modeId => (
              <DefaultModeChip key={modeId} modeId={modeId} />
            ))}
          </ChipField>
          <ChipField caption={formatText(messages['valueScale.caption'])}>
            <Chip
              label={formatText(messages['valueScale.darkIsOne'])}
              isSelected={valueDarkIsOne}
              onPress={() => changeSettings({valueDarkIsOne: true})}
            />
            <Chip
              label={formatText(messages['valueScale.lightIsOne'])}
              isSelected={!valueDarkIsOne}
              onPress={() => changeSettings({valueDarkIsOne: false})}
            />
          </ChipField>
          <SwitchField
            label={formatText(messages['studio.keepAwake'])}
            isOn={keepAwake}
            onChange={isOn => changeSettings({keepAwake: isOn})}
          />
        </FieldGroup>

        <FieldGroup title={formatText(messages['overlay.title'])}>
          <ChipField caption={formatText(messages['overlay.color'])}>
            {OVERLAY_COLORS.map(color => (
              <Chip
                key={color}
                label={formatText(messages[`overlay.color.${color}`])}
                isSelected={color === overlayColor}
                onPress={() => changeSettings({overlayColor: color})}
              />
            ))}
          </ChipField>
          <CaptionedField
            caption={formatText(messages['overlay.opacityCaption'], {
              value: overlayOpacity,
            })}>
            <RangeSlider
              label={formatText(messages['overlay.opacity'])}
              range={OVERLAY_OPACITY_RANGE}
              value={overlayOpacity}
              valueText={formatText(sharedMessages['format.percent'], {
                value: overlayOpacity,
              })}
              onChange={opacity => changeSettings({overlayOpacity: opacity})}
            />
          </CaptionedField>
        </FieldGroup>

        <PurchaseSettings />
        <AppText variant="caption" color="secondaryText">
          {formatText(messages.privacy)}
        </AppText>
      </FormColumn>
    </ScreenLayout>
  );
};
