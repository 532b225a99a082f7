import {useEffect, useState, type FC} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AlertText} from '../../components/AlertText';
import {FieldGroup} from '../../components/forms/FieldGroup';
import {FormColumn} from '../../components/forms/FormColumn';
import {sharedMessages} from '../../components/messages';
import {ScreenLayout} from '../../components/ScreenLayout';
import {TextButton} from '../../components/TextButton';
import {useFormatText, type IMessage} from '../../helpers/text';
import {createStyleHook} from '../../helpers/theme';
import {useExclusiveTask} from '../../helpers/useExclusiveTask';
import {useNavigation} from '../../helpers/useNavigation';
import type {IRouteProps} from '../../services/navigator';
import {purchaseProduct, restorePurchases} from '../../store/billingActions';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectHasFullStudio} from '../../store/selectors';
import {messages} from './messages';
import {ProductList} from './ProductList';
import {ToolList} from './ToolList';
import {useProducts} from './useProducts';

/** In a shorter window the tool list would push every price out of view. */
const MIN_TOOLS_FIRST_HEIGHT = 560;

const useLocalStyles = createStyleHook(({size}) => ({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: size.gap},
  purchase: {flexGrow: 1},
}));

export const PaywallScreen: FC<IRouteProps['paywall']> = ({onUnlocked}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const dispatch = useStoreDispatch();
  const {closeScreen} = useNavigation();
  const hasFullStudio = useStoreSelector(selectHasFullStudio);
  const {products, reloadProducts} = useProducts();
  const {isPending, runTask} = useExclusiveTask();
  const [chosenId, setChosenId] = useState<string>();
  const [failure, setFailure] = useState<IMessage | null>(null);
  const {height, fontScale} = useWindowDimensions();
  const showsPlansFirst = height / fontScale < MIN_TOOLS_FIRST_HEIGHT;
  const selectedId = chosenId ?? products?.[0]?.id;

  useEffect(() => {
    if (hasFullStudio) {
      closeScreen().then(() => onUnlocked?.());
    }
  }, [hasFullStudio, closeScreen, onUnlocked]);

  const handlePurchase = (productId: string) =>
    runTask(async () => {
      setFailure(null);
      await dispatch(purchaseProduct(productId)).catch(() =>
        setFailure(messages['purchase.failed']),
      );
    });

  const handleRestore = () =>
    runTask(async () => {
      setFailure(null);
      const outcome = await dispatch(restorePurchases());
      setFailure(
        outcome === 'restored' ? null : sharedMessages[`restore.${outcome}`],
      );
    });

  return (
    <ScreenLayout
      title={formatText(messages.title)}
      navigationButton="close"
      bottomBar={
        <>
          {failure && <AlertText text={formatText(failure)} />}
          <View style={styles.actions}>
            <TextButton
              label={formatText(messages['action.restore'])}
              disabled={isPending}
              onPress={handleRestore}
            />
            <TextButton
              variant="primary"
              label={formatText(messages['action.purchase'])}
              isBusy={isPending}
              disabled={isPending || !selectedId}
              style={styles.purchase}
              onPress={() => selectedId && handlePurchase(selectedId)}
            />
          </View>
        </>
      }>
      <FormColumn>
        {!showsPlansFirst && <ToolList />}
        <FieldGroup title={formatText(messages['products.title'])}>
          <ProductList
            products={products}
            selectedId={selectedId}
            onSelect={setChosenId}
            onRetry={reloadProducts}
          />
        </FieldGroup>
        {showsPlansFirst && <ToolList />}
      </FormColumn>
    </ScreenLayout>
  );
};
