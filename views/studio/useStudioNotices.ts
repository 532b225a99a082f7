import {useEffect, type Dispatch, type SetStateAction} from 'react';
import {sharedMessages} from '../../components/messages';
import {isCropDisplaced} from '../../domain/geometry/cropPlacement';
import type {IPictureLayout} from '../../domain/geometry/types';
import {MODES} from '../../domain/modes';
import {useFormatText, type IMessage} from '../../helpers/text';
import {useStoreSelector} from '../../store/hooks';
import {
  selectActiveMode,
  selectHasUnsavedPreferences,
} from '../../store/selectors';
import {selectParams} from '../../store/session';
import {selectIsIndexUnreadable} from '../../store/studies';
import {messages} from './messages';
import type {IToast} from './useToast';

type SetToast = Dispatch<SetStateAction<IToast | null>>;

/** Shows `message` when `condition` becomes true and hides it when it ends. */
const useConditionalToast = (
  condition: boolean,
  message: IMessage,
  setToast: SetToast,
) => {
  const text = useFormatText()(message);
  useEffect(() => {
    if (condition) {
      setToast({text});
      return () =>
        setToast(current => (current?.text === text ? null : current));
    }
  }, [condition, text, setToast]);
};

export const useStudioNotices = (
  picture: IPictureLayout | null,
  setToast: SetToast,
): void => {
  const {crop} = useStoreSelector(selectParams);
  const {showsGuides} = MODES[useStoreSelector(selectActiveMode)];
  const isDisplaced =
    showsGuides && picture !== null && isCropDisplaced(crop, picture);

  useConditionalToast(isDisplaced, messages['toast.cropDisplaced'], setToast);
  useConditionalToast(
    useStoreSelector(selectHasUnsavedPreferences),
    sharedMessages['error.preferencesNotSaved'],
    setToast,
  );
  useConditionalToast(
    useStoreSelector(selectIsIndexUnreadable),
    sharedMessages['error.indexUnreadable'],
    setToast,
  );
};
