import {useIntl} from 'react-intl';

export interface IMessage {
  id: string;
  defaultMessage: string;
}

/** Hermes has no `Intl.PluralRules`, so a text must not use `plural`. */
export const defineScopedMessages = <Key extends string>(
  scope: string,
  texts: Record<Key, string>,
) =>
  Object.fromEntries(
    Object.entries(texts).map(([key, defaultMessage]) => [
      key,
      {id: `${scope}.${key}`, defaultMessage},
    ]),
  ) as Record<Key, IMessage>;

type FormatText = (
  message: IMessage,
  values?: Record<string, string | number>,
) => string;

export const useFormatText = (): FormatText => useIntl().formatMessage;
