import {useState, type FC} from 'react';
import {View} from 'react-native';
import {AlertText} from '../../../components/AlertText';
import {AppText} from '../../../components/AppText';
import {Dialog} from '../../../components/Dialog';
import {DialogPanel} from '../../../components/DialogPanel';
import {TextField} from '../../../components/forms/TextField';
import {TextButton} from '../../../components/TextButton';
import {MAX_ASPECT_RATIO} from '../../../domain/cropAspect';
import {
  parseCustomAspect,
  type ICustomAspectErrors,
} from '../../../domain/customAspect';
import {useFormatText} from '../../../helpers/text';
import {createStyleHook} from '../../../helpers/theme';
import {messages} from '../messages';

const DIMENSIONS = ['width', 'height'] as const;

const useLocalStyles = createStyleHook(({size}) => ({
  row: {flexDirection: 'row', gap: size.margin},
  column: {flex: 1},
}));

interface ICustomAspectDialogProps {
  onApply: (aspect: string) => void;
  onCancel: () => void;
}

export const CustomAspectDialog: FC<ICustomAspectDialogProps> = ({
  onApply,
  onCancel,
}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const [texts, setTexts] = useState({width: '', height: ''});
  const [errors, setErrors] = useState<ICustomAspectErrors>({});

  const submitForm = () => {
    const result = parseCustomAspect(texts.width, texts.height);
    if ('aspect' in result) {
      onApply(result.aspect);
    } else {
      setErrors(result.errors);
    }
  };

  return (
    <Dialog onClose={onCancel}>
      <DialogPanel
        title={formatText(messages['custom.title'])}
        onCancel={onCancel}
        actions={
          <TextButton
            variant="primary"
            label={formatText(messages['custom.apply'])}
            onPress={submitForm}
          />
        }>
        <AppText color="secondaryText">
          {formatText(messages['custom.hint'])}
        </AppText>
        <View style={styles.row}>
          {DIMENSIONS.map(dimension => {
            const caption = formatText(messages[`custom.${dimension}`]);
            const error = errors[dimension];
            return (
              <View key={dimension} style={styles.column}>
                <TextField
                  caption={caption}
                  error={
                    error &&
                    formatText(messages[`custom.error.${error}`], {
                      field: caption,
                    })
                  }
                  inputMode="decimal"
                  autoFocus={dimension === 'width'}
                  value={texts[dimension]}
                  onChangeText={text => setTexts({...texts, [dimension]: text})}
                  onSubmitEditing={submitForm}
                />
              </View>
            );
          })}
        </View>
        {errors.ratio && (
          <AlertText
            text={formatText(messages[`custom.error.${errors.ratio}`], {
              limit: MAX_ASPECT_RATIO,
            })}
          />
        )}
      </DialogPanel>
    </Dialog>
  );
};
