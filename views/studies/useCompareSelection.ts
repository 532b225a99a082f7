import {useState} from 'react';
import {useBackHandler} from '../../helpers/useBackHandler';
import {useNavigation} from '../../helpers/useNavigation';

/** `selectedIds` is null outside selection mode. A third Study replaces the first. */
export const useCompareSelection = () => {
  const {pushScreen} = useNavigation();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const ids = selectedIds ?? [];
  const endSelection = () => setSelectedIds(null);
  useBackHandler(endSelection, selectedIds !== null);

  const toggleStudy = (studyId: string) =>
    setSelectedIds(
      ids.includes(studyId)
        ? ids.filter(id => id !== studyId)
        : [...ids, studyId].slice(-2),
    );

  const compareSelection = async () => {
    const [firstId, secondId] = ids;
    if (firstId && secondId) {
      await pushScreen({
        name: 'compare',
        props: {
          initialSources: [
            {kind: 'study', studyId: firstId},
            {kind: 'study', studyId: secondId},
          ],
        },
      });
      endSelection();
    }
  };

  return {
    selectedIds,
    startSelection: () => setSelectedIds([]),
    endSelection,
    toggleStudy,
    compareSelection,
  };
};
