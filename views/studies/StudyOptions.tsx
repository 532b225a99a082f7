import {useState, type FC} from 'react';
import {Dialog} from '../../components/Dialog';
import {DialogPanel} from '../../components/DialogPanel';
import {TextButton} from '../../components/TextButton';
import {useFormatText} from '../../helpers/text';
import {useStoreSelector} from '../../store/hooks';
import {selectRecoveredStudies} from '../../store/studies';
import {DeletePanel} from './DeletePanel';
import {messages} from './messages';
import {RenamePanel} from './RenamePanel';
import type {IStudyPanelProps} from './studyPanelProps';

// The steps share one Dialog: iOS cannot present a modal while another closes.
export const StudyOptions: FC<IStudyPanelProps> = ({study, onClose}) => {
  const formatText = useFormatText();
  const isRecovered = study.id in useStoreSelector(selectRecoveredStudies);
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  return (
    <Dialog onClose={onClose}>
      {step === 'rename' && <RenamePanel study={study} onClose={onClose} />}
      {step === 'delete' && <DeletePanel study={study} onClose={onClose} />}
      {step === 'menu' && (
        <DialogPanel title={study.title} onCancel={onClose}>
          {!isRecovered && (
            <TextButton
              label={formatText(messages['action.rename'])}
              onPress={() => setStep('rename')}
            />
          )}
          <TextButton
            variant="destructive"
            label={formatText(messages['action.delete'])}
            onPress={() => setStep('delete')}
          />
        </DialogPanel>
      )}
    </Dialog>
  );
};
