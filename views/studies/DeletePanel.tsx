import {useState, type FC} from 'react';
import {AlertText} from '../../components/AlertText';
import {AppText} from '../../components/AppText';
import {DialogPanel} from '../../components/DialogPanel';
import {TextButton} from '../../components/TextButton';
import {useFormatText} from '../../helpers/text';
import {useStoreDispatch} from '../../store/hooks';
import {deleteStudy} from '../../store/studyActions';
import {messages} from './messages';
import type {IStudyPanelProps} from './studyPanelProps';

export const DeletePanel: FC<IStudyPanelProps> = ({study, onClose}) => {
  const formatText = useFormatText();
  const dispatch = useStoreDispatch();
  const [hasFailed, setHasFailed] = useState(false);
  const confirmDeletion = () =>
    dispatch(deleteStudy(study.id)).then(onClose, () => setHasFailed(true));
  return (
    <DialogPanel
      title={formatText(messages['delete.title'])}
      onCancel={onClose}
      actions={
        <TextButton
          variant="destructive"
          label={formatText(messages['action.delete'])}
          onPress={confirmDeletion}
        />
      }>
      <AppText>
        {formatText(messages['delete.warning'], {title: study.title})}
      </AppText>
      {hasFailed && <AlertText text={formatText(messages['delete.error'])} />}
    </DialogPanel>
  );
};
