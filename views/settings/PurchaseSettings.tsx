import {useState, type FC} from 'react';
import {AlertText} from '../../components/AlertText';
import {AppText} from '../../components/AppText';
import {FieldGroup} from '../../components/forms/FieldGroup';
import {WrappingRow} from '../../components/forms/WrappingRow';
import {sharedMessages} from '../../components/messages';
import {TextButton} from '../../components/TextButton';
import {useFormatText, type IMessage} from '../../helpers/text';
import {useExclusiveTask} from '../../helpers/useExclusiveTask';
import {
  openManageSubscription,
  restorePurchases,
} from '../../store/billingActions';
import {selectEntitlement} from '../../store/entitlement';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectHasFullStudio} from '../../store/selectors';
import {messages} from './messages';

export const PurchaseSettings: FC = () => {
  const formatText = useFormatText();
  const dispatch = useStoreDispatch();
  const hasFullStudio = useStoreSelector(selectHasFullStudio);
  const {kind} = useStoreSelector(selectEntitlement);
  const {isPending, runTask} = useExclusiveTask();
  const [result, setResult] = useState<IMessage | null>(null);

  const handleRestore = () =>
    runTask(async () => {
      setResult(null);
      setResult(
        sharedMessages[`restore.${await dispatch(restorePurchases())}`],
      );
    });

  const handleManage = () => {
    setResult(null);
    dispatch(openManageSubscription()).catch(() =>
      setResult(sharedMessages['error.storeUnavailable']),
    );
  };

  return (
    <FieldGroup title={formatText(messages['purchases.title'])}>
      <AppText>
        {formatText(messages[`purchases.${hasFullStudio ? kind : 'none'}`])}
      </AppText>
      {result && (
        <AlertText
          text={formatText(result)}
          color={
            result === sharedMessages['restore.restored'] ? 'text' : 'error'
          }
        />
      )}
      <WrappingRow>
        <TextButton
          label={formatText(messages['purchases.restore'])}
          isBusy={isPending}
          onPress={handleRestore}
        />
        <TextButton
          label={formatText(messages['purchases.manage'])}
          onPress={handleManage}
        />
      </WrappingRow>
    </FieldGroup>
  );
};
