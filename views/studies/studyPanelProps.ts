import type {Study} from '../../domain/study';

export interface IStudyPanelProps {
  study: Study;
  onClose: () => void;
}
