import type { Language } from '@venula/domain';
import { I18n } from 'i18n-js';
import type { PluralMessage } from './defineTranslations';
import { messagesByLanguage, type EnglishMessages } from './messages';

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

type MessageAt<Node, Path> = Path extends `${infer Head extends keyof Node & string}.${infer Rest}`
  ? MessageAt<Node[Head], Rest>
  : Node[Path & keyof Node];

type Placeholder<Message> = Message extends PluralMessage
  ? 'count' | Placeholder<Message['other']>
  : Message extends `${string}{{${infer Name}}}${infer Rest}`
    ? Name | Placeholder<Rest>
    : never;

/** No argument for a text without placeholders, else one object that has them all. */
type ParameterList<Name extends string> = [Name] extends [never]
  ? []
  : [parameters: { [Key in Name]: Key extends 'count' ? number : string | number }];

export type Translate = <Key extends KeyPath<EnglishMessages>>(
  key: Key,
  ...parameters: ParameterList<Placeholder<MessageAt<EnglishMessages, Key>>>
) => string;

const i18n = new I18n(messagesByLanguage);

export function createTranslate(language: Language): Translate {
  return (key: string, parameters?: object) => i18n.t(key, { ...parameters, locale: language });
}
