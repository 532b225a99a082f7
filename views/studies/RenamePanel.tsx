import {useState, type FC} from 'react';
import {DialogPanel} from '../../components/DialogPanel';
import {TextField} from '../../components/forms/TextField';
import {TextButton} from '../../components/TextButton';
import {useFormatError} from '../../components/useFormatError';
import {MAX_TITLE_LENGTH, parseTitle} from '../../domain/study';
import {useFormatText} from '../../helpers/text';
import {useStoreDispatch} from '../../store/hooks';
import {renameStudy} from '../../store/studyActions';
import {messages} from './messages';
import type {IStudyPanelProps} from './studyPanelProps';

export const RenamePanel: FC<IStudyPanelProps> = ({study, onClose}) => {
  const formatText = useFormatText();
  const formatError = useFormatError();
  const dispatch = useStoreDispatch();
  const [text, setText] = useState(study.title);
  const [errorText, setErrorText] = useState<string>();

  const submitForm = () => {
    const result = parseTitle(text);
    if ('title' in result) {
      dispatch(renameStudy(study.id, result.title)).then(onClose, error =>
        setErrorText(formatError(error)),
      );
    } else {
      setErrorText(
        formatText(messages[`rename.error.${result.error}`], {
          limit: MAX_TITLE_LENGTH,
        }),
      );
    }
  };

  return (
    <DialogPanel
      title={formatText(messages['rename.title'])}
      onCancel={onClose}
      actions={
        <TextButton
          variant="primary"
          label={formatText(messages['action.save'])}
          onPress={submitForm}
        />
      }>
      <TextField
        caption={formatText(messages['rename.field'])}
        error={errorText}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitForm}
      />
    </DialogPanel>
  );
};
