import {useMemo, useState} from 'react';
import type {ISheetInsets} from '../../components/Sheet';
import {HANDLE_HIT_SLOP} from '../../domain/geometry/cropHandles';
import {insetRect, shrinkRect} from '../../domain/geometry/rect';
import type {IInsets} from '../../domain/geometry/types';
import {useLayoutBounds} from '../../helpers/useLayoutBounds';

const NO_INSETS: IInsets = {top: 0, right: 0, bottom: 0, left: 0};

export const useStudioLayout = (
  isEditingCrop: boolean,
  isSheetOpen: boolean,
) => {
  const [bounds, handleLayout] = useLayoutBounds();
  const [barInsets, setBarInsets] = useState(NO_INSETS);
  const [sheetInsets, setSheetInsets] = useState<ISheetInsets>(NO_INSETS);
  const {right, bottom} = isSheetOpen ? sheetInsets : NO_INSETS;

  const areas = useMemo(() => {
    const uncoveredArea = insetRect(bounds, {
      ...barInsets,
      right: Math.max(barInsets.right, right),
      bottom: Math.max(barInsets.bottom, bottom),
    });
    if (!isEditingCrop) {
      return {
        uncoveredArea,
        pictureArea: isSheetOpen ? uncoveredArea : bounds,
        toastArea: uncoveredArea,
      };
    }
    // Neither a bar nor a toast may overlap the touch area of an outer handle.
    return {
      uncoveredArea,
      pictureArea: shrinkRect(uncoveredArea, HANDLE_HIT_SLOP),
      toastArea: insetRect(uncoveredArea, {
        ...NO_INSETS,
        bottom: 2 * HANDLE_HIT_SLOP,
      }),
    };
  }, [bounds, barInsets, right, bottom, isEditingCrop, isSheetOpen]);

  return {...areas, handleLayout, setBarInsets, setSheetInsets};
};
