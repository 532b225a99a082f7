import type {FC} from 'react';
import {ActivityIndicator} from 'react-native';
import {AlertText} from '../../components/AlertText';
import {AppText} from '../../components/AppText';
import {sharedMessages} from '../../components/messages';
import {TextButton} from '../../components/TextButton';
import {useFormatText} from '../../helpers/text';
import {THEME} from '../../helpers/theme';
import type {Product} from '../../services/billing';
import {messages} from './messages';
import {ProductOption} from './ProductOption';

interface IProductListProps {
  products: Product[] | null;
  selectedId: string | undefined;
  onSelect: (productId: string) => void;
  onRetry: () => void;
}

export const ProductList: FC<IProductListProps> = ({
  products,
  selectedId,
  onSelect,
  onRetry,
}) => {
  const formatText = useFormatText();
  if (products === null) {
    return (
      <ActivityIndicator
        aria-label={formatText(messages['products.loading'])}
        size="large"
        color={THEME.color.text}
      />
    );
  }
  if (products.length === 0) {
    return (
      <>
        <AlertText
          text={formatText(sharedMessages['error.storeUnavailable'])}
        />
        <TextButton
          label={formatText(sharedMessages['action.retry'])}
          onPress={onRetry}
        />
      </>
    );
  }
  return (
    <>
      {products.map(product => (
        <ProductOption
          key={product.id}
          product={product}
          isSelected={product.id === selectedId}
          onPress={() => onSelect(product.id)}
        />
      ))}
      <AppText variant="caption" color="secondaryText">
        {formatText(messages['products.terms'])}
      </AppText>
    </>
  );
};
